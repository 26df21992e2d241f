import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createOrg } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const HOLIDAY = { date: '2026-06-09', name: 'Founders’ Day' };

it('returns 409 for a second holiday on a date', async () => {
  const { admin } = await createOrg(server);
  await getBody(admin.post('/holidays', HOLIDAY));

  assert.equal((await admin.post('/holidays', HOLIDAY)).status, 409);
});

it('skips the dates of a batch that already have a holiday', async () => {
  const { admin, employee } = await createCompany(server);
  await getBody(admin.post('/holidays', HOLIDAY));

  const holidays = [
    { ...HOLIDAY, name: 'Other' },
    { date: '2026-01-01', name: 'New Year' },
  ];
  await getBody(admin.post('/holidays/batch', { holidays }));

  const { items } = await getBody(employee.get('/holidays'));
  assert.deepEqual(
    items.map(item => item.name),
    ['New Year', HOLIDAY.name],
  );
});

it('returns 403 when a manager adds a holiday', async () => {
  const { manager } = await createCompany(server);

  assert.equal((await manager.post('/holidays', HOLIDAY)).status, 403);
});

it('returns 403 when a manager removes a holiday', async () => {
  const { admin, manager } = await createCompany(server);
  const { id } = await getBody(admin.post('/holidays', HOLIDAY));

  assert.equal((await manager.delete(`/holidays/${id}`)).status, 403);
});

it("returns 404 when an admin removes another organization's holiday", async () => {
  const { admin } = await createOrg(server);
  const { admin: otherAdmin } = await createOrg(server);
  const { id } = await getBody(admin.post('/holidays', HOLIDAY));

  assert.equal((await otherAdmin.delete(`/holidays/${id}`)).status, 404);
});

for (const [description, area, date, isExpected] of [
  ['Epiphany in Bavaria', { country: 'DE', region: 'BY' }, '2027-01-06', true],
  ['Epiphany in all of Germany', { country: 'DE' }, '2027-01-06', false],
  ['the third day of Eid al-Fitr', { country: 'AE' }, '2027-03-11', true],
  ['an afternoon off in Iceland', { country: 'IS' }, '2027-12-24', false],
]) {
  it(`${isExpected ? 'suggests' : 'omits'} ${description}`, async () => {
    const { admin } = await createOrg(server);

    const { items } = await getBody(admin.get('/holidays/suggestions', { ...area, year: 2027 }));

    assert.equal(
      items.some(item => item.date === date),
      isExpected,
    );
  });
}

for (const area of [{ country: 'ZZ' }, { country: 'DE', region: 'ZZ' }]) {
  it(`returns 400 for the suggestions of ${JSON.stringify(area)}`, async () => {
    const { admin } = await createOrg(server);

    assert.equal((await admin.get('/holidays/suggestions', { ...area, year: 2027 })).status, 400);
  });
}
