import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MAX_UPLOAD_BYTES } from '@hourwell/domain/limits';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const { admin, manager, employee } = await createCompany(server);
const memberPath = `/members/${employee.id}`;
const callerByName = {
  'the member': employee,
  'their manager': manager,
  'an admin': admin,
  'an HOD outside the team': await createMember(server, admin, { role: 'hod' }),
  'another manager': await createMember(server, admin, { role: 'manager' }),
  'a teammate': await createMember(server, admin, { managerId: manager.id }),
  "another organization's admin": (await createOrg(server)).admin,
};
const BINARY_CONTENT = Buffer.from([0, 255, 13, 10, 128]);

function uploadDocument(caller, { content = BINARY_CONTENT, fileName = 'scan.png' } = {}) {
  return caller.post(`${memberPath}/documents`).attach('file', content, fileName);
}

for (const [name, readStatus, noteStatus, uploadStatus, deleteStatus] of [
  ['the member', 200, 403, 201, 403],
  ['their manager', 200, 201, 201, 403],
  ['an admin', 200, 201, 201, 204],
  ['an HOD outside the team', 200, 403, 403, 403],
  ['another manager', 403, 403, 403, 403],
  ['a teammate', 403, 403, 403, 403],
  ["another organization's admin", 404, 404, 404, 404],
]) {
  describe(name, () => {
    const caller = callerByName[name];

    it(`gets ${readStatus} for reading the profile and the documents`, async () => {
      const { id } = await getBody(uploadDocument(admin));

      for (const path of [memberPath, `${memberPath}/documents`, `/documents/${id}`]) {
        assert.equal((await caller.get(path)).status, readStatus, path);
      }
    });

    it(`gets ${noteStatus} for adding a progress note`, async () => {
      const response = await caller.post(`${memberPath}/progress-notes`, { text: 'On track' });

      assert.equal(response.status, noteStatus);
    });

    it(`gets ${uploadStatus} for adding a document`, async () => {
      assert.equal((await uploadDocument(caller)).status, uploadStatus);
    });

    it(`gets ${deleteStatus} for deleting a document that someone else added`, async () => {
      const { id } = await getBody(uploadDocument(caller === admin ? employee : admin));

      assert.equal((await caller.delete(`/documents/${id}`)).status, deleteStatus);
    });
  });
}

it('lists progress notes in the profile, newest first', async () => {
  const path = `/members/${manager.id}`;
  await getBody(admin.post(`${path}/progress-notes`, { text: 'First' }));
  server.clock.set('2026-06-02T09:00:00Z');
  await getBody(admin.post(`${path}/progress-notes`, { text: 'Second' }));

  const { progressNotes } = await getBody(manager.get(path));

  assert.deepEqual(
    progressNotes.map(note => [note.date, note.text, note.authorName]),
    [
      ['2026-06-02', 'Second', 'Ada Admin'],
      ['2026-06-01', 'First', 'Ada Admin'],
    ],
  );
});

it('returns the bytes of a document unchanged', async () => {
  const { id } = await getBody(uploadDocument(admin));

  assert.deepEqual(await getBody(employee.get(`/documents/${id}`)), BINARY_CONTENT);
});

it('serves a document as an attachment under its own name', async () => {
  const { id } = await getBody(uploadDocument(admin, { fileName: 'Nguyễn.html' }));

  const { headers } = await employee.get(`/documents/${id}`);

  assert.match(headers['content-disposition'], /^attachment;.*UTF-8''Nguy%E1%BB%85n\.html$/);
});

it('lets the uploader delete a document', async () => {
  const { id } = await getBody(uploadDocument(employee));

  await getBody(employee.delete(`/documents/${id}`));

  assert.equal((await admin.get(`/documents/${id}`)).status, 404);
});

for (const [name, file, expectedCode] of [
  ['an empty file', { content: Buffer.alloc(0) }, 'empty_document'],
  ['a file over 10 MB', { content: Buffer.alloc(MAX_UPLOAD_BYTES + 1) }, 'file_too_large'],
  ['a file name with U+0000', { fileName: 'a%00.pdf' }, 'invalid_input'],
]) {
  it(`refuses ${name}`, async () => {
    assert.equal((await uploadDocument(admin, file)).body.error.code, expectedCode);
  });
}
