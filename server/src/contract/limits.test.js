import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dateSchema } from '@hourwell/domain/schemas';
import { addDaysToDate } from '@hourwell/domain/time';
import { listDistinctFields, replaceField } from '../../testing/contract/fields.js';
import { createContractFixture } from '../../testing/contract/fixture.js';
import { importStaffFile } from '../../testing/factories/staffFiles.js';
import { startTestServer } from '../../testing/testServer.js';

const MEGABYTE = 1024 * 1024;
const NOTE_FIELD_NAMES = ['note', 'reason', 'comment', 'adjustmentReason', 'text'];
const START_NAME_BY_END_NAME = { to: 'from', endDate: 'startDate', end: 'start' };

const server = await startTestServer();
const { records, rows, sendRow } = await createContractFixture(server);
const fields = listDistinctFields(rows);

function assertRefusal(response, status, messagePattern) {
  assert.equal(response.status, status);
  assert.match(response.body.error.message, messagePattern);
}

function getMaxLength({ row, name }) {
  if (row.route === 'PUT /leave/policy') {
    return 100_000;
  }
  if (name === 'body') {
    return 10_000;
  }
  return NOTE_FIELD_NAMES.includes(name) ? 2000 : null;
}

/** Returns the first date of the date range that `field` ends, if it ends one. */
function getRangeStart({ row, location, name }) {
  const start = row[location][START_NAME_BY_END_NAME[name]];
  return dateSchema.safeParse(start).data;
}

it('refuses a JSON body over 1 MB', async () => {
  const response = await records.admin.put('/leave/policy', { text: 'x'.repeat(MEGABYTE) });

  assertRefusal(response, 413, /1 MB/);
});

it('refuses an import of 20,001 rows', async () => {
  const lines = Array.from({ length: 20_001 }, (_, index) => `Nia,nia${index}@example.com`);

  const response = await importStaffFile(records.admin, ['Name,Email', ...lines]);

  assertRefusal(response, 413, /20000 rows/);
});

describe('upload size', () => {
  for (const row of rows.filter(({ file }) => file)) {
    it(`${row.route} refuses a file over 10 MB`, async () => {
      const file = { ...row.file, content: Buffer.alloc(10 * MEGABYTE + 1) };

      assertRefusal(await sendRow({ ...row, file }), 413, /10 MB/);
    });
  }
});

describe('page size', () => {
  for (const field of fields.filter(({ name }) => name === 'limit')) {
    it(`${field.row.route} refuses a limit of 501`, async () => {
      assertRefusal(await sendRow(replaceField(field, 501)), 400, /^limit: .*500/);
    });
  }
});

describe('date range', () => {
  for (const field of fields.filter(getRangeStart)) {
    it(`${field.row.route} refuses 367 days`, async () => {
      const response = await sendRow(replaceField(field, addDaysToDate(getRangeStart(field), 366)));

      assertRefusal(response, 400, new RegExp(`^${field.name}: .*366 days`));
    });
  }
});

describe('text length', () => {
  for (const field of fields.filter(getMaxLength)) {
    const maxLength = getMaxLength(field);
    const sendText = length => sendRow(replaceField(field, 'x'.repeat(length)));

    it(`${field.row.route} accepts ${maxLength} characters in ${field.name}`, async () => {
      const response = await sendText(maxLength);

      assert.ok(response.ok, response.text);
    });

    it(`${field.row.route} refuses ${maxLength + 1} characters in ${field.name}`, async () => {
      const messagePattern = new RegExp(`^${field.name}: .*${maxLength} characters`);

      assertRefusal(await sendText(maxLength + 1), 400, messagePattern);
    });
  }
});
