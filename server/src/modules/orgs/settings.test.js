import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient, getBody } from '../../../testing/apiClient.js';
import {
  createCompany,
  createEmail,
  createMember,
  createOrg,
} from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

describe('PATCH /orgs/:id', () => {
  it('changes the settings for every member', async () => {
    const { org, admin, employee } = await createCompany(server);
    const changes = {
      name: 'Bolt',
      overtimeWeeklyHours: 37.5,
      overtimeMultiplier: 2,
      taxRatePct: 10,
      disabilityRatePct: 0.9,
    };

    await admin.patch(`/orgs/${org.id}`, changes);

    assert.deepEqual((await getBody(employee.get('/me'))).org, {
      ...org,
      ...changes,
      payChangeDates: { overtimeWeeklyHours: '2026-06-01', overtimeMultiplier: '2026-06-01' },
    });
  });

  it('keeps the time zone, the currency and the week start', async () => {
    const { org, admin } = await createOrg(server);
    const changes = { timezone: 'Asia/Tokyo', currency: 'JPY', weekStart: 0 };

    assert.deepEqual(await getBody(admin.patch(`/orgs/${org.id}`, changes)), org);
  });

  for (const role of ['employee', 'manager', 'hod']) {
    it(`returns 403 to the ${role}`, async () => {
      const { org, admin } = await createOrg(server);
      const member = await createMember(server, admin, { role });

      assert.equal((await member.patch(`/orgs/${org.id}`, { name: 'Bolt' })).status, 403);
    });
  }

  it('returns 404 for another organization', async () => {
    const { org } = await createOrg(server);
    const { admin: outsider } = await createOrg(server);

    assert.equal((await outsider.patch(`/orgs/${org.id}`, { name: 'Bolt' })).status, 404);
  });

  for (const [field, value] of [
    ['overtimeWeeklyHours', 169],
    ['overtimeMultiplier', 0.5],
    ['taxRatePct', 101],
  ]) {
    it(`returns 400 naming ${field} when it is ${value}`, async () => {
      const { org, admin } = await createOrg(server);

      const { status, body } = await admin.patch(`/orgs/${org.id}`, { [field]: value });

      assert.deepEqual([status, body.error.details.fields[0].field], [400, field]);
    });
  }
});

describe('PATCH /me', () => {
  it("changes the caller's name and no other field", async () => {
    const { employee } = await createCompany(server);

    await employee.patch('/me', { fullName: 'Eve Stone', role: 'admin', hourlyRate: 99 });

    const { member } = await getBody(employee.get('/me'));
    assert.deepEqual(
      [member.fullName, member.role, member.hourlyRate],
      ['Eve Stone', 'employee', null],
    );
  });

  it('returns 403 for a token that acts as no member', async () => {
    const client = createApiClient(server.url, await server.createToken(createEmail()));

    assert.equal((await client.patch('/me', { fullName: 'Eve Stone' })).status, 403);
  });
});
