import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createOrg } from '../../../testing/factories/company.js';
import { listNotifications } from '../../../testing/factories/notifications.js';
import { recordDailyHours } from '../../../testing/factories/payroll.js';
import {
  createOvertimeFixture,
  forwardReport,
  getReport,
} from '../../../testing/factories/reports.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

async function createShareFixture(senderRole, type = 'hours') {
  const fixture = await createOvertimeFixture(server);
  const share = await getBody(forwardReport(fixture[senderRole], type, [fixture.hod]));
  return { ...fixture, share, sharePath: `/report-shares/${share.id}` };
}

describe('POST /reports/:id/forward', () => {
  it("builds the snapshot in the sender's scope, and ignores one in the body", async () => {
    const { manager, hod } = await createOvertimeFixture(server);
    const { items, totals } = await getReport(manager, 'hours');

    const response = await forwardReport(manager, 'hours', [hod], { snapshot: { items: [] } });
    const { snapshot } = await getBody(hod.get(`/report-shares/${response.body.id}`));

    assert.equal(response.status, 201);
    assert.deepEqual([snapshot.scope, snapshot.items, snapshot.totals], ['team', items, totals]);
  });

  it('notifies a repeated recipient once, with a link to the snapshot', async () => {
    const { manager, hod } = await createOvertimeFixture(server);

    const share = await getBody(
      forwardReport(manager, 'overtime', [hod, hod], { note: 'As asked' }),
    );

    const items = await listNotifications(hod);
    assert.deepEqual(
      items.map(item => [item.title, item.body, item.link]),
      [
        [
          'Overtime report from Max Manager',
          '1 Jun – 30 Jun 2026. “As asked”',
          `/report-shares/${share.id}`,
        ],
      ],
    );
  });

  for (const [senderRole, recipientRoles, expectedStatus] of [
    ['manager', ['hod', 'admin'], 201],
    ['manager', [], 400],
    ['employee', ['hod'], 403],
    ['admin', ['hod', 'manager'], 409],
    ['admin', ['employee'], 409],
  ]) {
    it(`returns ${expectedStatus} from ${senderRole} to [${recipientRoles}]`, async () => {
      const fixture = await createOvertimeFixture(server);
      const recipients = recipientRoles.map(role => fixture[role]);

      assert.equal(
        (await forwardReport(fixture[senderRole], 'hours', recipients)).status,
        expectedStatus,
      );
    });
  }

  it('returns 409 for a deactivated HOD', async () => {
    const { admin, hod } = await createOvertimeFixture(server);
    await getBody(admin.post(`/members/${hod.id}/deactivate`));

    const { status, body } = await forwardReport(admin, 'hours', [hod]);

    assert.deepEqual([status, body.error.code], [409, 'invalid_report_recipient']);
  });

  it('returns 404 for an admin of another organization', async () => {
    const { admin } = await createOrg(server);
    const other = await createOrg(server);

    assert.equal((await forwardReport(admin, 'hours', [other.admin])).status, 404);
  });
});

describe('GET /report-shares/:id', () => {
  it('keeps the snapshot after hours and names change', async () => {
    const { admin, employee, hod, share, sharePath } = await createShareFixture(
      'admin',
      'overtime',
    );
    await recordDailyHours(server, employee, [8], '2026-06-04');
    await getBody(admin.patch(`/members/${employee.id}`, { fullName: 'Eve Renamed' }));

    assert.equal((await getReport(hod, 'overtime')).totals.overtimeHours, 10);
    assert.deepEqual(await getBody(hod.get(sharePath)), share);
    assert.match((await hod.get(`${sharePath}/export`)).text, /Eve Employee,[^,]+,,2,42$/);
  });

  it('pages the items of the snapshot', async () => {
    const { hod, share, sharePath } = await createShareFixture('admin');

    const { snapshot: first } = await getBody(hod.get(sharePath, { limit: 1 }));
    const { snapshot: next } = await getBody(hod.get(sharePath, { cursor: first.nextCursor }));

    assert.deepEqual([...first.items, ...next.items], share.snapshot.items);
  });

  for (const [readerRole, senderRole, expectedStatus] of [
    ['manager', 'manager', 200],
    ['admin', 'manager', 200],
    ['manager', 'admin', 403],
    ['employee', 'manager', 403],
  ]) {
    it(`returns ${expectedStatus} to the ${readerRole} for a share of the ${senderRole}`, async () => {
      const fixture = await createShareFixture(senderRole);

      assert.equal((await fixture[readerRole].get(fixture.sharePath)).status, expectedStatus);
    });
  }

  it('hides the share from a recipient who has become a manager', async () => {
    const { admin, hod, sharePath } = await createShareFixture('admin');

    await getBody(admin.patch(`/members/${hod.id}`, { role: 'manager' }));

    assert.equal((await hod.get(sharePath)).status, 403);
    assert.deepEqual((await getBody(hod.get('/report-shares'))).items, []);
  });

  it('returns 404 to another organization', async () => {
    const { sharePath } = await createShareFixture('admin');
    const other = await createOrg(server);

    assert.equal((await other.admin.get(sharePath)).status, 404);
  });
});

it('lists only the shares that the caller received, the newest first', async () => {
  const { admin, manager, hod } = await createShareFixture('admin');
  await getBody(forwardReport(manager, 'absence', [admin]));
  await getBody(forwardReport(manager, 'efficiency', [hod]));

  const { items } = await getBody(hod.get('/report-shares'));

  assert.deepEqual(
    items.map(share => share.type),
    ['efficiency', 'hours'],
  );
});

for (const [role, expectedNames] of [
  ['manager', ['Ada Admin', 'Hal Head']],
  ['admin', ['Hal Head']],
]) {
  it(`offers the ${role} the other HODs and admins as recipients`, async () => {
    const fixture = await createOvertimeFixture(server);

    const { items } = await getBody(fixture[role].get('/report-recipients'));

    assert.deepEqual(
      items.map(recipient => recipient.fullName),
      expectedNames,
    );
  });
}
