import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getRowTitle } from '../../testing/contract/accessTable.js';
import { listDistinctFields, replaceField } from '../../testing/contract/fields.js';
import { createContractFixture } from '../../testing/contract/fixture.js';
import { listMalformedValues } from '../../testing/contract/malformedValues.js';
import { startTestServer } from '../../testing/testServer.js';

const FORGED_CURSOR = Buffer.from('forged\0forged').toString('base64url');

const server = await startTestServer();
const { records, rows, sendRow } = await createContractFixture(server);

function assertInvalidField(response, fieldName) {
  assert.equal(response.status, 400);
  assert.equal(response.body.error.details.fields[0].field, fieldName);
}

describe('a malformed field gets a 400 that names it', () => {
  for (const field of listDistinctFields(rows)) {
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
