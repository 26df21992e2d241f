import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../server/testing/apiClient.js';
import { createCompany, createOrg } from '../../server/testing/factories/company.js';
import {
  createAccrualFixture,
  decideLeave,
  getBalance,
  listEntries,
} from '../../server/testing/factories/leave.js';
import { connectSocket } from '../../server/testing/socketClient.js';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { createDecisionFixture, punchIn, switchServer } from './support/actions.js';
import { acquireMemberLock, enqueueTask, waitForJobCompletion } from './support/database.js';
import { createInstallation } from './support/installation.js';

const installation = await createInstallation();
const servers = await Promise.all([installation.startServer(), installation.startServer()]);

function runOnBothServers(callback) {
  return Promise.all(servers.map(callback));
}

it('applies each migration once when two servers start on an empty database', async () => {
  const { rows } = await installation.databaseClient.query(
    'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
  );

  assert.deepEqual(rows, [{ count: 1 }]);
});

it('posts one accrual when two jobs and a reader on each server compete', async () => {
  const fixture = await createAccrualFixture(servers[0]);
  const lock = await acquireMemberLock(installation, fixture.employee);

  const balancesPromise = runOnBothServers(server =>
    getBalance(switchServer(fixture.employee, server), fixture.leaveType),
  );
  await enqueueTask(installation, 'settle_leave_accounts');
  await enqueueTask(installation, 'settle_leave_accounts');
  await lock.waitForBlockedQueries(4);
  await lock.release();
  await balancesPromise;
  await waitForJobCompletion(installation, 'settle_leave_accounts');

  assert.deepEqual(
    (await listEntries(fixture)).map(({ kind, days }) => ({ kind, days })),
    [{ kind: 'accrual', days: 1 }],
  );
});

it('sends one e-mail for a decision that reaches both servers', async () => {
  const { manager, employee, request } = await createDecisionFixture(servers[0]);

  const responses = await runOnBothServers(server =>
    decideLeave(switchServer(manager, server), request),
  );
  await waitForJobCompletion(installation, 'send_email');

  const decisionEmails = installation.smtp.mailer.emails.filter(
    ({ to, subject }) => to === employee.email && subject.includes('approved'),
  );
  assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
  assert.equal(decisionEmails.length, 1);
});

it('delivers an event to the clients of both servers', async testContext => {
  const { manager, employee } = await createCompany(servers[0]);
  const clients = await runOnBothServers(server => connectSocket(testContext, server, manager));

  await getBody(punchIn(employee));

  assert.ok(await waitUntil(() => clients.every(({ topics }) => topics.includes('punches'))));
});

it('closes a socket on one server when its session signs out on the other', async testContext => {
  const { admin } = await createOrg(servers[0]);
  const { socket } = await connectSocket(testContext, servers[1], admin);

  await getBody(admin.post('/auth/logout'));

  assert.ok(await waitUntil(() => socket.disconnected));
});
