import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { dateSchema } from '@hourwell/domain/schemas';
import { addDaysToDate } from '@hourwell/domain/time';
import { getRowTitle } from '../../testing/contract/accessTable.js';
import { listDistinctFields, replaceField } from '../../testing/contract/fields.js';
import { createContractFixture } from '../../testing/contract/fixture.js';
import { listMalformedValues } from '../../testing/contract/malformedValues.js';
import { importStaffFile } from '../../testing/factories/staffFiles.js';
import { startTestServer } from '../../testing/testServer.js';

const FORGED_CURSOR = Buffer.from('forged\0forged').toString('base64url');
const MEGABYTE = 1024 * 1024;
const NOTE_FIELD_NAMES = ['note', 'reason', 'comment', 'adjustmentReason', 'text'];
const START_NAME_BY_END_NAME = { to: 'from', endDate: 'startDate', end: 'start' };

const server = await startTestServer();
const { records, rows, sendRow } = await createContractFixture(server);
const fields = listDistinctFields(rows);

function assertInvalidField(response, fieldName) {
  assert.equal(response.status, 400);
  assert.equal(response.body.error.details.fields[0].field, fieldName);
}

describe('a malformed field gets a 400 that names it', () => {
  // The page size tests cover `limit`.
  for (const field of fields.filter(({ name }) => name !== 'limit')) {
    for (const [description, value] of listMalformedValues(field)) {
      it(`${field.row.route}: ${field.name} ${description}`, async () => {
        assertInvalidField(await sendRow(replaceField(field, value)), field.name);
      });
    }
  }
});

describe('a forged cursor gets a 400 that names it', () => {
  for (const row of rows.filter(({ query }) => query?.limit)) {
    it(getRowTitle(row), async () => {
      const query = { ...row.query, cursor: FORGED_CURSOR };

      assertInvalidField(await sendRow({ ...row, query }), 'cursor');
    });
  }
});

describe('a JSON array as the body gets a 400 that names the body', () => {
  for (const row of rows.filter(({ body }) => body)) {
    it(getRowTitle(row), async () => {
      assertInvalidField(await sendRow({ ...row, body: [row.body] }), 'body');
    });
  }
});

describe('an upload without a file gets a 400 that names the file', () => {
  for (const row of rows.filter(({ file }) => file)) {
    it(getRowTitle(row), async () => {
      assertInvalidField(await sendRow({ ...row, file: undefined }), 'file');
    });
  }
});

describe('a request that cannot be parsed gets malformed_request', () => {
  for (const [description, path, text] of [
    ['JSON null', '/teams', 'null'],
    ['a JSON string', '/teams', '"Dock"'],
    ['truncated JSON', '/teams', '{"name":'],
    ['an invalid percent-encoding in the path', '/members/%E0%A4/deactivate', '{}'],
  ]) {
    it(description, async () => {
      const response = await records.admin.post(path).type('json').send(text);

      assert.equal(response.status, 400);
      assert.equal(response.body.error.code, 'malformed_request');
    });
  }
});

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
