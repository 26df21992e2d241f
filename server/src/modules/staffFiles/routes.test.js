import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import { getBody } from '../../../testing/apiClient.js';
import { listDeliveredEmails } from '../../../testing/deliveredEmails.js';
import { createEmail, createMember, createOrg } from '../../../testing/factories/company.js';
import {
  createAccrualFixture,
  createApprovedLeave,
  createLeaveFixture,
  createLeaveType,
  getAvailableDays,
} from '../../../testing/factories/leave.js';
import { importStaffFile } from '../../../testing/factories/staffFiles.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const BAKERY_LINES = [
  'Email,Full name,Team,Manager,Hire date,Hourly rate,Vacation,Shoe size',
  'ines@example.com,Inês Prado,bakery,Şule Yıldız,2023-04-03,17.25,3,38',
  'sule@example.com,Şule Yıldız,Bakery,,2020-09-14,23,11.5,39',
  'bo@example.com,"Ørsted, Bo",Teslimat,sule@example.com,2018-01-22,19,0,44',
];

async function createImportFixture(leaveTypeFields) {
  const { admin } = await createOrg(server);
  return { admin, leaveType: await createLeaveType(admin, leaveTypeFields) };
}

async function listOtherMembers(admin) {
  const { items } = await getBody(admin.get('/members'));
  return items.filter(member => member.id !== admin.id);
}

async function getCounts(request) {
  const { createdCount, updatedCount } = await getBody(request);
  return { createdCount, updatedCount };
}

async function exportText(admin) {
  return (await admin.get('/members/export')).text;
}

describe('POST /members/import', () => {
  it('creates members with their teams, managers and opening balances', async () => {
    const fixture = await createImportFixture();

    await getBody(importStaffFile(fixture.admin, BAKERY_LINES));

    const members = await listOtherMembers(fixture.admin);
    const [ines, sule, bo] = ['Inês Prado', 'Şule Yıldız', 'Ørsted, Bo'].map(name =>
      members.find(member => member.fullName === name),
    );
    assert.deepEqual([ines.hireDate, ines.hourlyRate], ['2023-04-03', 17.25]);
    assert.deepEqual([ines.teamId, bo.teamName], [sule.teamId, 'Teslimat']);
    assert.deepEqual([ines.managerId, bo.managerId, sule.role], [sule.id, sule.id, 'manager']);
    assert.equal(await getAvailableDays({ ...fixture, employee: sule }), 11.5);
  });

  it('describes a dry run and saves nothing', async () => {
    const { admin } = await createImportFixture();

    const plan = await getBody(importStaffFile(admin, BAKERY_LINES, { dryRun: true }));

    assert.equal(plan.createdCount, 3);
    assert.deepEqual(plan.newTeamNames, ['bakery', 'Teslimat']);
    assert.deepEqual(plan.columns.at(-1), { index: 7, header: 'Shoe size', field: null });
    assert.deepEqual(await listOtherMembers(admin), []);
  });

  it('changes nothing on a second run', async () => {
    const { admin } = await createImportFixture();
    await getBody(importStaffFile(admin, BAKERY_LINES));

    const counts = await getCounts(importStaffFile(admin, BAKERY_LINES));

    assert.deepEqual(counts, { createdCount: 0, updatedCount: 0 });
  });

  it('sends one invitation for a dry run and two simultaneous imports', async () => {
    const { admin } = await createOrg(server);
    const email = createEmail();
    const lines = ['Email,Name,Team', `${email},Bo,Bakery`];

    await getBody(importStaffFile(admin, lines, { dryRun: true }));
    const responses = await Promise.all([1, 2].map(() => importStaffFile(admin, lines)));

    assert.ok(responses.every(({ status }) => status === 200 || status === 409));
    assert.equal((await listDeliveredEmails(server, email, 'Join')).length, 1);
  });

  it('updates a filled cell and keeps the stored value of an empty one', async () => {
    const { admin } = await createOrg(server);
    const { email } = await createMember(server, admin, { jobTitle: 'Baker', hourlyRate: 18 });

    const counts = await getCounts(
      importStaffFile(admin, ['Email,Job,Hourly rate', `${email},,19`]),
    );

    const [{ jobTitle, hourlyRate }] = await listOtherMembers(admin);
    assert.deepEqual(counts, { createdCount: 0, updatedCount: 1 });
    assert.deepEqual({ jobTitle, hourlyRate }, { jobTitle: 'Baker', hourlyRate: 19 });
  });

  it('gives 11.5 days for 10 as of 31 December at 1.5 a month, on 20 January', async () => {
    const fixture = await createImportFixture({ accrualDaysPerMonth: 1.5 });
    server.clock.set('2027-01-20T09:00:00Z');
    const lines = ['Email,Name,Vacation', 'bo@example.com,Bo,10'];

    await getBody(importStaffFile(fixture.admin, lines, { effectiveDate: '2026-12-31' }));

    const [employee] = await listOtherMembers(fixture.admin);
    assert.equal(await getAvailableDays({ ...fixture, employee }), 11.5);
  });

  it('does not refund leave when an old file is imported again', async () => {
    const fixture = await createLeaveFixture(server, { availableDays: 10 });
    const lines = ['Email,Vacation', `${fixture.employee.email},10`];
    await getBody(importStaffFile(fixture.admin, lines));
    await createApprovedLeave(fixture);

    const { rows } = await getBody(importStaffFile(fixture.admin, lines));

    assert.equal(rows[0].balances[0].isSkipped, true);
    assert.equal(await getAvailableDays(fixture), 8);
  });

  it('names every invalid row and column, and imports none of the valid ones', async () => {
    const { admin } = await createImportFixture();

    const response = await importStaffFile(admin, [
      'Email,Name,Manager,Hired,Vacation',
      'sule@example.com,Şule,,2020-09-14,11',
      'ines at example.com,Inês,,,',
      'bo@example.com,Bo,Nobody,2018-04-31,six',
      'SULE@example.com,Şule,,,',
    ]);

    assert.equal(response.status, 400);
    assert.deepEqual(
      response.body.error.details.rows.map(({ row, column, rule }) => `${row} ${column} ${rule}`),
      [
        '3 Email email_format',
        '4 Manager unknown_manager',
        '4 Hired not_a_date',
        '4 Vacation not_a_number',
        '5 Email duplicate_email',
      ],
    );
    assert.deepEqual(await listOtherMembers(admin), []);
  });

  it('needs dateOrder when no date shows whether the day or the month is first', async () => {
    const { admin } = await createOrg(server);
    const lines = ['Email,Name,Start date', 'bo@example.com,Bo,03/04/2023'];

    const refusal = await importStaffFile(admin, lines);
    const { rows } = await getBody(importStaffFile(admin, lines, { dateOrder: 'mdy' }));

    assert.deepEqual([refusal.status, refusal.body.error.code], [400, 'ambiguous_dates']);
    assert.equal(rows[0].fields.hireDate, '2023-03-04');
  });

  it('creates nobody when a later row demotes the last admin', async () => {
    const { admin } = await createOrg(server);
    const lines = ['Email,Name,Role', 'bo@example.com,Bo,', `${admin.email},,employee`];

    const response = await importStaffFile(admin, lines);

    assert.equal(response.body.error.code, 'last_admin');
    assert.deepEqual(await listOtherMembers(admin), []);
  });

  it('does not find a manager in another organization', async () => {
    const { admin } = await createOrg(server);
    const { admin: outsider } = await createOrg(server);
    const lines = ['Email,Name,Manager', `bo@example.com,Bo,${outsider.email}`];

    const response = await importStaffFile(admin, lines);

    assert.equal(response.body.error.details.rows[0].rule, 'unknown_manager');
  });

  it('returns 400 for an effectiveDate in the future', async () => {
    const { admin } = await createImportFixture();
    const response = await importStaffFile(admin, BAKERY_LINES, { effectiveDate: '2026-06-02' });
    assert.equal(response.body.error.details.fields[0].rule, 'date_in_future');
  });
});

describe('GET /members/export', () => {
  const AWKWARD_NAMES = ['=1+1', '+Al', '-Bo', '@Cy', "'t Hooft", "'=Di", 'Ed  "E"\nÉ', 'Ng, 李'];

  async function createExportFixture() {
    const fixture = await createAccrualFixture(server, { accrualDaysPerMonth: 0.583333 });
    const profile = { hourlyRate: 18.125, taxRatePct: 0.9, workingWeekdays: [0, 2, 6] };
    for (const fullName of AWKWARD_NAMES) {
      const email = `-${createEmail()}`;
      await getBody(fixture.admin.post('/members', { ...profile, email, fullName }));
    }
    await getBody(fixture.admin.post(`/members/${fixture.manager.id}/deactivate`));
    return fixture;
  }

  it('lists each member with their available days, after a byte order mark', async () => {
    const { admin, employee, manager } = await createLeaveFixture(server, { availableDays: 7.5 });

    const text = await exportText(admin);

    const row = Papa.parse(text, { header: true }).data[1];
    assert.ok(text.startsWith('\ufeff'));
    assert.deepEqual(
      [row['Work email'], row['Manager email'], row['Vacation (days)']],
      [employee.email, manager.email, '7.5'],
    );
  });

  it('has no cell that a spreadsheet runs as a formula', async () => {
    const { admin } = await createExportFixture();

    const cells = Papa.parse(await exportText(admin)).data.flat();

    assert.ok(cells.includes("'=1+1"));
    assert.ok(cells.every(cell => !/^[=+\-@]/.test(cell)));
  });

  it('imports again unchanged', async () => {
    const { admin } = await createExportFixture();
    const text = await exportText(admin);

    const counts = await getCounts(importStaffFile(admin, [text]));

    assert.deepEqual(counts, { createdCount: 0, updatedCount: 0 });
    assert.equal(await exportText(admin), text);
  });
});

for (const role of ['employee', 'manager', 'hod']) {
  it(`returns 403 for an import or export by the role ${role}`, async () => {
    const member = await createMember(server, (await createOrg(server)).admin, { role });

    assert.equal((await importStaffFile(member, BAKERY_LINES, { dryRun: true })).status, 403);
    assert.equal((await member.get('/members/export')).status, 403);
  });
}
