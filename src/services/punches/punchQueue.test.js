import { createMemoryStorage } from '../../../e2e/phone/support/memoryStorage';
import { createFakeApiFixture } from '../../../e2e/phone/support/services';
import { createPunchQueue } from './punchQueue';

// As written by release 1.0. Phones hold such values across updates, so never edit this fixture.
const STORED_V1_ENTRIES = {
  'tap:v1:b':
    '{"clientId":"b","memberId":"member-1","sequence":10,"kind":"out","deviceTime":"2026-06-01T08:00:00.000Z","note":"Dock 4"}',
  'tap:v1:c':
    '{"clientId":"c","memberId":"member-1","sequence":9,"kind":"in","deviceTime":"2026-06-01T07:00:00.000Z"}',
  'tap:v1:a':
    '{"clientId":"a","memberId":"member-1","sequence":8,"kind":"in","deviceTime":"2026-05-31T07:00:00.000Z","refusal":{"code":"tap_conflict","details":{"conflictId":"x"}}}',
};

const TAP_FIELDS = { memberId: 'member-1', kind: 'in', deviceTime: '2026-06-01T09:00:00.000Z' };

it('sends the pending taps that were stored in format v1, and keeps the refused one', async () => {
  const { fakeApi, phone, services } = await createFakeApiFixture();
  for (const [key, value] of Object.entries(STORED_V1_ENTRIES)) {
    await phone.adapters.queueStorage.setItem(key, value);
  }

  await services.punchSync.flush();

  expect(fakeApi.receivedTaps).toMatchObject([
    { clientId: 'c', kind: 'in', deviceTime: '2026-06-01T07:00:00.000Z', queuedMs: 7_200_000 },
    {
      clientId: 'b',
      kind: 'out',
      deviceTime: '2026-06-01T08:00:00.000Z',
      queuedMs: 3_600_000,
      note: 'Dock 4',
    },
  ]);
  expect(await services.punchQueue.load()).toEqual([JSON.parse(STORED_V1_ENTRIES['tap:v1:a'])]);
});

it('writes format v1', async () => {
  const storage = createMemoryStorage();

  const { clientId } = await createPunchQueue(storage).addTap({ ...TAP_FIELDS, note: 'Dock 4' });

  expect(await storage.getItem(`tap:v1:${clientId}`)).toBe(
    `{"clientId":"${clientId}","memberId":"member-1","sequence":1,"kind":"in","deviceTime":"2026-06-01T09:00:00.000Z","note":"Dock 4"}`,
  );
});

it('keeps the order of the taps when the device clock moves backwards', async () => {
  const queue = createPunchQueue(createMemoryStorage());

  await queue.addTap(TAP_FIELDS);
  await queue.addTap({ ...TAP_FIELDS, kind: 'out', deviceTime: '2026-06-01T08:00:00.000Z' });

  expect((await queue.load()).map(tap => tap.kind)).toEqual(['in', 'out']);
});

it('works next to a damaged value', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('tap:v1:damaged', '{"clientId":"dam');
  const queue = createPunchQueue(storage);

  const tap = await queue.addTap(TAP_FIELDS);

  expect(await queue.load()).toEqual([tap]);
});
