import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { it } from 'node:test';
import { getBody } from '../../server/testing/apiClient.js';
import { createEmail } from '../../server/testing/factories/company.js';
import { decideLeave } from '../../server/testing/factories/leave.js';
import { createPayPeriod, finalizePeriod } from '../../server/testing/factories/payroll.js';
import { createDecisionFixture, getDateFromToday, switchServer } from './support/actions.js';
import { createInstallation } from './support/installation.js';

const DOCUMENT_CONTENT = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(100_000)]);

const source = await createInstallation();
const target = await createInstallation();
const { admin, manager, employee, leaveType, request } = await createDecisionFixture(
  await source.startServer(),
  { hireDate: '2020-01-01', annualSalary: 52_000, taxRatePct: 10 },
);
await getBody(decideLeave(manager, request));
const periodDates = { start: getDateFromToday(-14), end: getDateFromToday(-8) };
await getBody(finalizePeriod({ admin, period: await createPayPeriod(admin, periodDates) }));
const contract = await getBody(
  admin.post(`/members/${employee.id}/documents`).attach('file', DOCUMENT_CONTENT, 'contract.pdf'),
);

// These are the commands of docs/deployment.md.
const dump = execFileSync('pg_dump', ['--format=custom', source.databaseUrl], {
  maxBuffer: Infinity,
});
execFileSync(
  'pg_restore',
  ['--no-owner', '--single-transaction', `--dbname=${target.databaseUrl}`],
  { input: dump },
);
const restoredServer = await target.startServer();
const restoredEmployee = switchServer(employee, restoredServer);

const pathByListName = {
  balances: '/leave/balances',
  'ledger entries': `/leave/ledger?memberId=${employee.id}&leaveTypeId=${leaveType.id}`,
  payslips: '/payslips',
  documents: `/members/${employee.id}/documents`,
};

for (const [listName, path] of Object.entries(pathByListName)) {
  it(`restores the same ${listName}`, async () => {
    const expectedList = await getBody(employee.get(path));

    assert.notEqual(expectedList.items.length, 0);
    assert.deepEqual(await getBody(restoredEmployee.get(path)), expectedList);
  });
}

it('restores the content of a document', async () => {
  const content = await getBody(restoredEmployee.get(`/documents/${contract.id}`));

  assert.ok(DOCUMENT_CONTENT.equals(content));
});

it('accepts writes and runs jobs on the restored database', async () => {
  const fields = { email: createEmail(), fullName: 'Ivy Invited' };

  await getBody(switchServer(admin, restoredServer).post('/members', fields));

  assert.match((await target.smtp.mailer.waitForEmail(fields.email, 'Join')).text, /Ivy Invited/);
});
