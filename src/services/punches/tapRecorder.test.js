import { MINUTE_MS } from '@hourwell/domain/time';
import { createFakeApiFixture } from '../../../e2e/phone/support/services';

async function createOfflineFixture() {
  const { clock, fakeApi, phone, services } = await createFakeApiFixture();
  fakeApi.mode.isOffline = true;
  const listQueuedKinds = async () => (await services.punchQueue.load()).map(tap => tap.kind);
  return { clock, phone, recordTap: services.recordTap, listQueuedKinds };
}

it.each(['in', 'out'])('ignores a second press of kind "%s" after 300 ms', async kind => {
  const { clock, recordTap, listQueuedKinds } = await createOfflineFixture();
  await recordTap({ kind: 'in' });
  clock.advance(300);

  expect(await recordTap({ kind })).toBeNull();
  expect(await listQueuedKinds()).toEqual(['in']);
});

it('ignores a second press that arrives before the first is stored', async () => {
  const { recordTap, listQueuedKinds } = await createOfflineFixture();

  await Promise.all([recordTap({ kind: 'in' }), recordTap({ kind: 'in' })]);

  expect(await listQueuedKinds()).toEqual(['in']);
});

it('refuses a second punch-in while the first is pending', async () => {
  const { clock, recordTap, listQueuedKinds } = await createOfflineFixture();
  await recordTap({ kind: 'in' });
  clock.advance(MINUTE_MS);

  await expect(recordTap({ kind: 'in' })).rejects.toMatchObject({ code: 'already_punched_in' });
  expect(await listQueuedKinds()).toEqual(['in']);
});

it('accepts the next press at once after a failed write', async () => {
  const { phone, recordTap, listQueuedKinds } = await createOfflineFixture();
  jest
    .spyOn(phone.adapters.queueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(recordTap({ kind: 'in' })).rejects.toMatchObject({ code: 'tap_not_stored' });

  await recordTap({ kind: 'in' });

  expect(await listQueuedKinds()).toEqual(['in']);
});
