import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../testing/apiClient.js';
import { CALLER_NAMES, getRowTitle } from '../../testing/contract/accessTable.js';
import { listFields, replaceField } from '../../testing/contract/fields.js';
import { createContractFixture } from '../../testing/contract/fixture.js';
import { createOrgRecords } from '../../testing/contract/records.js';
import { startTestServer } from '../../testing/testServer.js';
import { createApp } from '../http/app.js';
import { desktopClientRouter } from '../http/desktopClient.js';

const server = await startTestServer();
const foreignRecords = await createOrgRecords(server);
const { records, rows, sendRow } = await createContractFixture(server);
const clientByName = {
  ...records,
  foreignAdmin: foreignRecords.admin,
  anonymous: createApiClient(server.url),
};
const foreignIdById = new Map(
  Object.keys(records).map(name => [records[name].id, foreignRecords[name].id]),
);

function listApiRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack && handle !== desktopClientRouter ? listApiRoutes(handle) : [];
  });
}

it('has a row in the access table for every route', () => {
  const routes = listApiRoutes(createApp(server.context).router);

  assert.deepEqual([...new Set(rows.map(row => row.route))].sort(), routes.sort());
});

for (const row of rows) {
  describe(getRowTitle(row), () => {
    for (const [index, callerName] of CALLER_NAMES.entries()) {
      it(`returns ${row.statuses[index]} to ${callerName}`, async () => {
        const response = await sendRow(row, clientByName[callerName]);

        assert.equal(response.status, row.statuses[index]);
      });
    }

    for (const field of listFields(row).filter(({ value }) => foreignIdById.has(value))) {
      it(`returns 404 when only ${field.name} is of another organization`, async () => {
        const response = await sendRow(replaceField(field, foreignIdById.get(field.value)));

        assert.equal(response.status, 404);
      });
    }
  });
}
