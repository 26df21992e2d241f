import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { getBody } from '../../server/testing/apiClient.js';
import { createEmail, createMember, createOrg } from '../../server/testing/factories/company.js';
import { listPunches, switchServer } from './support/actions.js';
import { enqueueTask, waitForJobCompletion } from './support/database.js';
import { createInstallation } from './support/installation.js';

const MEMBER_COUNT = 12;
const TAP_KINDS = ['in', 'out', 'in', 'out', 'in', 'out'];
const TAP_COUNT = MEMBER_COUNT * TAP_KINDS.length;

const installation = await createInstallation();
const { databaseClient, smtp, startServer } = installation;
const server = await startServer();
const { admin } = await createOrg(server);

async function createTapQueue() {
  const deviceTime = new Date().toISOString();
  const taps = TAP_KINDS.map(kind => ({ clientId: randomUUID(), kind, deviceTime }));
  return { member: await createMember(server, admin), taps };
}

/** Returns the address of an invitation whose job is waiting for the mail server's reply. */
async function startEmailJob() {
  const email = createEmail();
  await waitForJobCompletion(installation, 'send_email');
  smtp.pauseReplies('Join');
  await getBody(admin.post('/members', { email, fullName: 'Ivy Invited' }));
  await smtp.mailer.waitForEmail(email, 'Join');
  return email;
}

/** Sends all queues at once, kills the server halfway, and returns what it acknowledged. */
async function killDuringBurst(tapQueues) {
  const results = [];
  await Promise.allSettled(
    tapQueues.map(async ({ member, taps }) => {
      for (const tap of taps) {
        results.push({ tap, punch: await getBody(member.post('/punches', tap)) });
        if (results.length === TAP_COUNT / 2) {
          await server.stop('SIGKILL');
        }
      }
    }),
  );
  assert.ok(results.length >= TAP_COUNT / 2 && results.length < TAP_COUNT);
  return results;
}

const queues = await Promise.all(Array.from({ length: MEMBER_COUNT }, createTapQueue));
const invitedEmail = await startEmailJob();
const acknowledgements = await killDuringBurst(queues);
smtp.resumeReplies();
const restartedServer = await startServer();
const punchesBeforeReplay = await listPunches(switchServer(admin, restartedServer));

it('keeps every tap that it acknowledged before it was killed', () => {
  const punchById = new Map(punchesBeforeReplay.map(punch => [punch.id, punch]));

  const lostTaps = acknowledgements.filter(({ tap, punch }) => {
    const field = tap.kind === 'in' ? 'inAt' : 'outAt';
    return punchById.get(punch.id)?.[field] !== punch[field];
  });

  assert.deepEqual(lostTaps, []);
});

it('stores each tap once when every queue is replayed from its start', async () => {
  await Promise.all(
    queues.map(async ({ member, taps }) => {
      for (const tap of taps) {
        await getBody(switchServer(member, restartedServer).post('/punches', tap));
      }
    }),
  );

  const punches = await listPunches(switchServer(admin, restartedServer));
  assert.deepEqual(
    punches.map(punch => punch.status),
    Array(TAP_COUNT / 2).fill('closed'),
  );
});

it('sends an unconfirmed e-mail again once its job counts as abandoned', async () => {
  // Job locks are timed by PostgreSQL's clock, which a test cannot move.
  await databaseClient.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '11 minutes'",
  );

  await enqueueTask(installation, 'unlock_abandoned_jobs');
  await waitForJobCompletion(installation, 'send_email');

  assert.equal(smtp.mailer.emails.filter(email => email.to === invitedEmail).length, 2);
});
