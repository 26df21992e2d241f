import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { getBody } from '../../server/testing/apiClient.js';
import { createCompany } from '../../server/testing/factories/company.js';
import { connectSocket } from '../../server/testing/socketClient.js';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { listPunches, punchIn, switchServer, waitForLogLine } from './support/actions.js';
import { acquireMemberLock, terminateConnections } from './support/database.js';
import { createInstallation } from './support/installation.js';

const installation = await createInstallation();
const [server, otherServer] = await Promise.all([
  installation.startServer(),
  installation.startServer(),
]);
const { admin, manager, employee } = await createCompany(server);
const { socket: earlierSocket } = await connectSocket({ after }, server, admin);

async function terminateConnectionsDuringPunch() {
  const lock = await acquireMemberLock(installation, employee);
  const [response] = await Promise.all([
    punchIn(employee),
    lock.waitForBlockedQueries(1).then(() => terminateConnections(installation)),
  ]);
  await lock.release();
  return response;
}

const interruptedResponse = await terminateConnectionsDuringPunch();
await waitForLogLine(server, 'Realtime delivery resumed');

it('answers 503 and stores nothing when PostgreSQL ends a transaction', async () => {
  assert.equal(interruptedResponse.status, 503);
  assert.deepEqual(await listPunches(employee), []);
});

it('closes the sockets that may have missed events, so that their apps refetch', async () => {
  assert.ok(await waitUntil(() => earlierSocket.disconnected));
});

it('delivers the events of another server again', async testContext => {
  const { topics } = await connectSocket(testContext, server, admin);

  await getBody(punchIn(switchServer(manager, otherServer)));

  assert.ok(await waitUntil(() => topics.includes('punches')));
});

// The pool ends only when every connection has been returned to it.
it('leaks no connection, so it still shuts down cleanly', async () => {
  await waitForLogLine(otherServer, 'Realtime delivery resumed');

  assert.equal(await otherServer.stop(), 0);
});
