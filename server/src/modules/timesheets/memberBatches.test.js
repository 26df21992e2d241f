import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eq } from 'drizzle-orm';
import { createEmail, createOrg } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';
import { insertRows } from '../../db/insertion.js';
import { members } from '../members/tables.js';
import { BATCH_MEMBER_COUNT, iterateMemberBatches } from './memberBatches.js';

const server = await startTestServer();

/** Yields the size of a full batch, which finishes loading after a last batch of one member. */
async function createIterator(loadLastBatch) {
  const { org } = await createOrg(server);
  const rows = Array.from({ length: BATCH_MEMBER_COUNT }, () => ({
    orgId: org.id,
    email: createEmail(),
    fullName: 'Bea Batch',
    hireDate: '2020-01-01',
    createdAt: server.clock.now(),
  }));
  await insertRows(server.context, members, rows);

  let isLastBatchStarted = false;
  return iterateMemberBatches(server.context, { where: eq(members.orgId, org.id) }, async batch => {
    if (batch.length === 1) {
      isLastBatchStarted = true;
      return loadLastBatch(batch);
    }
    await waitUntil(() => isLastBatchStarted);
    return batch.length;
  });
}

it('yields batches in order when a later one loads first', async () => {
  const batchSizes = [];

  for await (const batchSize of await createIterator(batch => batch.length)) {
    batchSizes.push(batchSize);
  }

  assert.deepEqual(batchSizes, [BATCH_MEMBER_COUNT, 1]);
});

it('throws the error of a later batch after yielding the earlier one', async () => {
  const iterator = await createIterator(() => Promise.reject(new Error('Query failed')));

  assert.equal((await iterator.next()).value, BATCH_MEMBER_COUNT);
  await assert.rejects(iterator.next(), /Query failed/);
});
