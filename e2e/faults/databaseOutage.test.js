import assert from 'node:assert/strict';
import { it } from 'node:test';
import { POOL_SIZE } from '../../server/src/db/connection.js';
import { getBody } from '../../server/testing/apiClient.js';
import { createEmail, createMember, createOrg } from '../../server/testing/factories/company.js';
import { connectSocket } from '../../server/testing/socketClient.js';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { listPunches, punchIn, switchServer, waitForLogLine } from './support/actions.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createInstallation } from './support/installation.js';

const installation = await createInstallation();
const { smtp, startServer } = installation;
const proxy = await startDatabaseProxy(installation.databaseUrl);
const server = await startServer({ DATABASE_URL: proxy.url });
const { admin } = await createOrg(server);

async function endOutage() {
  await proxy.restart();
  await waitUntil(async () => (await admin.get('/health')).ok);
}

async function receiveInvitation() {
  const email = createEmail();
  await getBody(admin.post('/members', { email, fullName: 'Ivy Invited' }));
  return smtp.mailer.waitForEmail(email, 'Join');
}

const sendRequestByName = {
  'the health check': () => admin.get('/health'),
  'a sign-in': () => admin.post('/auth/code', { email: admin.email }),
  'a read': () => admin.get('/me'),
  'a punch': () => punchIn(admin),
};

for (const [name, sendRequest] of Object.entries(sendRequestByName)) {
  it(`answers ${name} with 503 while PostgreSQL is unreachable`, async testContext => {
    proxy.stop();
    testContext.after(endOutage);

    const { status, body } = await sendRequest();

    assert.deepEqual([status, body.error.code], [503, 'database_unavailable']);
  });
}

it('refuses a socket as unavailable, which keeps the app signed in', async testContext => {
  proxy.stop();
  testContext.after(endOutage);

  await assert.rejects(connectSocket(testContext, server, admin), { message: 'unavailable' });
});

it('keeps its pool when more transactions than it has connections fail to begin', async () => {
  const employee = await createMember(server, admin);
  for (let failureCount = 0; failureCount <= POOL_SIZE; failureCount += 1) {
    proxy.dropConnectionAt('begin');
    await admin.post('/members', { email: createEmail(), fullName: 'Ivy Invited' });
  }

  assert.equal((await punchIn(employee)).status, 201);
});

it('stores a punch once when the reply to its commit is lost', async () => {
  const employee = await createMember(server, admin);
  proxy.dropConnectionAt('commit');

  const firstResponse = await punchIn(employee, { clientId: 'lost-reply' });
  const replayResponse = await punchIn(employee, { clientId: 'lost-reply' });

  assert.deepEqual([firstResponse.status, replayResponse.status], [503, 200]);
  assert.equal((await listPunches(employee)).length, 1);
});

it('times out and replaces a connection that stops answering', async testContext => {
  const shortTimeoutServer = await startServer({ DATABASE_URL: `${proxy.url}&query_timeout=2000` });
  testContext.after(() => shortTimeoutServer.stop());
  const employee = switchServer(await createMember(server, admin), shortTimeoutServer);
  proxy.discardRepliesFrom('begin');

  assert.equal((await punchIn(employee)).status, 503);
  assert.equal((await punchIn(employee)).status, 201);
});

it('keeps running jobs after one finishes during an outage', async () => {
  smtp.pauseReplies('Join');
  await receiveInvitation();
  proxy.stop();
  smtp.resumeReplies();
  await waitForLogLine(server, 'Background query failed');
  await endOutage();

  assert.match((await receiveInvitation()).text, /Ivy Invited/);
});
