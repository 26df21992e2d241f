import { HOUR_MS } from '@hourwell/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createFakeApiFixture, loadServices } from '../../../e2e/phone/support/services';
import { waitUntil } from '../../../server/testing/waitUntil';
import { readPunchedInAt } from './punchState';

/** Returns a fixture that has queued a punch-in offline, and has not tried again since. */
async function createQueuedFixture() {
  const fixture = await createFakeApiFixture();
  fixture.fakeApi.mode.isOffline = true;
  const tap = await fixture.services.recordTap({ kind: 'in' });
  await fixture.services.punchSync.flush();
  fixture.fakeApi.mode.isOffline = false;
  return { ...fixture, tap };
}

afterEach(() => jest.useRealTimers());

it.each([
  ['no connection', { isOffline: true }],
  ['401', { refusal: { status: 401, code: 'invalid_token' } }],
  ['429', { refusal: { status: 429, code: 'too_many_requests' } }],
  ['500', { refusal: { status: 500, code: 'internal_error' } }],
  ['503', { refusal: { status: 503, code: 'database_unavailable' } }],
  ['HTML with 200', { foreignReply: { status: 200, body: '<h1>Guest Wi-Fi</h1>' } }],
  ['HTML with 400', { foreignReply: { status: 400, body: '<h1>Bad Request</h1>' } }],
  ['an empty 204', { foreignReply: { status: 204, body: '' } }],
  ['foreign JSON with 200', { foreignReply: { status: 200, body: { id: '1', status: 'open' } } }],
  ['foreign JSON with 400', { foreignReply: { status: 400, body: { error: { code: 'login' } } } }],
])('keeps the tap pending after %s', async (_, mode) => {
  const { fakeApi, services, tap } = await createQueuedFixture();
  Object.assign(fakeApi.mode, mode);

  await services.punchSync.flush();

  expect(await services.punchQueue.load()).toEqual([tap]);
});

it('keeps the tap pending after a timeout', async () => {
  const { fakeApi, services, tap } = await createQueuedFixture();
  fakeApi.mode.delayMs = 10_001;
  jest.useFakeTimers();

  await Promise.all([services.punchSync.flush(), jest.advanceTimersByTimeAsync(11_000)]);

  expect(await services.punchQueue.load()).toEqual([tap]);
});

it.each([
  [400, 'invalid_input'],
  [409, 'tap_conflict'],
])('stores a %i as the refusal of the tap, and does not send it again', async (status, code) => {
  const { fakeApi, services, tap } = await createQueuedFixture();
  fakeApi.mode.refusal = { status, code };
  await services.punchSync.flush();

  fakeApi.mode.refusal = null;
  await services.punchSync.flush();

  expect(await services.punchQueue.load()).toEqual([{ ...tap, refusal: { code, details: {} } }]);
});

it.each([
  ['reconnect', isActive => onlineManager.setOnline(isActive)],
  ['foreground', isActive => focusManager.setFocused(isActive)],
])('sends the queue on %s', async (_, setActive) => {
  const { fakeApi, services, tap } = await createQueuedFixture();
  setActive(false);
  const stop = services.punchSync.start();

  setActive(true);
  stop();

  expect(await waitUntil(() => fakeApi.receivedTaps[0])).toMatchObject({ clientId: tap.clientId });
});

it('sends the queue from a headless background fetch, with the time that it waited', async () => {
  const { clock, fakeApi, phone } = await createQueuedFixture();
  clock.advance(HOUR_MS);

  await phone.runBackgroundFetch();

  expect(fakeApi.receivedTaps).toMatchObject([{ kind: 'in', queuedMs: HOUR_MS }]);
});

it('sends nothing while another member is signed in', async () => {
  const { fakeApi, services } = await createQueuedFixture();
  await services.session.save({ token: 'other-token', memberId: 'member-2' });

  await services.punchSync.flush();

  expect(fakeApi.receivedTaps).toEqual([]);
});

it('sends the queue after a sign-out, a restart and a new sign-in', async () => {
  const { fakeApi, member, phone, services, tap } = await createQueuedFixture();
  await services.session.clear();
  const { punchSync, session } = await loadServices(phone);
  await session.save({ token: 'new-token', memberId: member.id });

  await punchSync.flush();

  expect(fakeApi.receivedTaps).toMatchObject([{ clientId: tap.clientId }]);
});

it("keeps a late reply out of the next member's punch state", async () => {
  const { services } = await createQueuedFixture();
  const { post } = services.api;
  jest.spyOn(services.api, 'post').mockImplementation(async (...parameters) => {
    const punch = await post(...parameters);
    await services.session.save({ token: 'other-token', memberId: 'member-2' });
    return punch;
  });

  await services.punchSync.flush();

  expect(readPunchedInAt(services)).toBeNull();
});

it('has stored the punch state by the time that the tap leaves the queue', async () => {
  const { phone, services, tap } = await createQueuedFixture();
  const { queueStorage } = phone.adapters;
  const { removeItem } = queueStorage;
  let restartedServices;
  jest.spyOn(queueStorage, 'removeItem').mockImplementation(async key => {
    await removeItem(key);
    restartedServices = await loadServices(phone);
  });

  await services.punchSync.flush();

  expect(readPunchedInAt(restartedServices)).toBe(tap.deviceTime);
});
