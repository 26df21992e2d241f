import { getBody } from '../apiClient.js';
import { CALLER_NAMES, listAccessRows } from './accessTable.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { createOrgRecords } from './records.js';

function buildRequest(client, { route, params, query = {}, body, file, form = {} }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
  const request = client[method.toLowerCase()](path).query(query);
  if (file) {
    return request.field(form).attach('file', Buffer.from(file.content), file.name);
  }
  return body === undefined ? request : request.type('json').send(JSON.stringify(body));
}

export async function createContractFixture(server) {
  const records = await createOrgRecords(server);
  const { admin, employee } = records;
  await getBody(employee.post('/auth/code', { email: employee.email }));
  const rows = listAccessRows(records, await server.mailer.getSignInCode(employee.email));
  const restoreDatabase = await createDatabaseSnapshot(server.context.db);

  function getPermittedCaller({ statuses }) {
    return statuses[CALLER_NAMES.indexOf('admin')] < 300 ? admin : employee;
  }

  /** Reverts a successful write, so that every request sees the same records. */
  async function sendRow(row, client = getPermittedCaller(row)) {
    const response = await buildRequest(client, row);
    if (response.ok && !row.route.startsWith('GET ')) {
      await restoreDatabase();
    }
    return response;
  }

  return { records, rows, sendRow };
}
