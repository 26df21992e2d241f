import assert from 'node:assert/strict';
import { it } from 'node:test';
import { TEST_ENVIRONMENT } from '../../server/testing/constants.js';
import { createCompany, createEmail } from '../../server/testing/factories/company.js';
import { enqueueTask, waitForJobFailure } from './support/database.js';
import { createInstallation } from './support/installation.js';

const ANNUAL_SALARY = 87654.32;

const installation = await createInstallation();
const { databaseClient, smtp } = installation;
const server = await installation.startServer({ LOG_LEVEL: 'debug' });
const { admin } = await createCompany(server, { employee: { annualSalary: ANNUAL_SALARY } });

/** Makes PostgreSQL evaluate `condition`, which must fail, on a row that holds a salary. */
async function failSalaryInsert(condition) {
  const fields = { email: createEmail(), fullName: 'Sam Salaried', annualSalary: ANNUAL_SALARY };
  await databaseClient.query(
    `alter table members add constraint request_fault check (${condition}) not valid`,
  );
  assert.equal((await admin.post('/members', fields)).status, 500);
  await databaseClient.query('alter table members drop constraint request_fault');
}

async function failJob() {
  await databaseClient.query('alter table sign_in_codes rename to job_fault');
  await enqueueTask(installation, 'delete_expired_credentials');
  await waitForJobFailure(installation, 'delete_expired_credentials');
}

// PostgreSQL quotes the row in the first error's detail, and the value in the second's message.
await failSalaryInsert('false');
await failSalaryInsert('annual_salary::text::integer > 0');
await failJob();
await server.stop();
const log = server.logLines.join('\n');

const secretByName = {
  'session token': admin.token,
  salary: String(ANNUAL_SALARY),
  AUTH_SECRET: TEST_ENVIRONMENT.AUTH_SECRET,
  'parameter list of a failed query': 'params:',
};

for (const [name, secret] of Object.entries(secretByName)) {
  it(`logs no ${name}`, () => {
    assert.deepEqual(
      server.logLines.filter(line => line.includes(secret)),
      [],
    );
  });
}

it('logs no sign-in code', async () => {
  const code = await smtp.mailer.getSignInCode(admin.email);

  assert.doesNotMatch(log, new RegExp(`\\b${code}\\b`));
});

it('logs the cause of a failed request', () => {
  assert.match(log, /violates check constraint \W+request_fault/);
});

it('logs the cause of a failed job', () => {
  assert.match(log, /delete_expired_credentials.*sign_in_codes\W+does not exist/);
});
