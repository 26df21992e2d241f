import { createFakeApiFixture } from '../../../e2e/phone/support/services';

function createNotification(id, fields) {
  return {
    id,
    title: 'Title',
    body: 'Body',
    link: '/',
    shouldAlert: true,
    readAt: null,
    ...fields,
  };
}

/** Runs one headless background fetch for each of `pages`, and returns the displayed ids. */
async function listDisplayedIds(...pages) {
  const { fakeApi, phone } = await createFakeApiFixture();
  for (const items of pages) {
    fakeApi.recordsByPath.set('/notifications', { items, nextCursor: null });
    await phone.runBackgroundFetch();
  }
  return phone.adapters.push.state.displayed.map(notification => notification.id);
}

it('displays each new notification once, oldest first', async () => {
  const page = [createNotification('second'), createNotification('first')];

  expect(await listDisplayedIds([], page, page)).toEqual(['first', 'second']);
});

it('skips the notifications from before the sign-in', async () => {
  const page = [createNotification('old')];

  expect(await listDisplayedIds(page, page)).toEqual([]);
});

it.each([
  ['that the member has turned off', { shouldAlert: false }],
  ['that has been read', { readAt: '2026-06-01T09:00:00.000Z' }],
])('skips a notification %s', async (_, fields) => {
  expect(await listDisplayedIds([], [createNotification('new', fields)])).toEqual([]);
});
