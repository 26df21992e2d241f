// Factories build their records through the API, so server tests and app flows share them.
// A returned member is also an API client that acts as that member: `employee.get('/me')`.
import { randomUUID } from 'node:crypto';
import { createApiClient, getBody } from '../apiClient.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createOrg(server, orgFields) {
  const client = createApiClient(server.url, await server.createToken(createEmail()));
  const { org, member } = await getBody(
    client.post('/orgs', {
      name: 'Acme',
      timezone: 'UTC',
      currency: 'USD',
      weekStart: 1,
      fullName: 'Ada Admin',
      ...orgFields,
    }),
  );
  return { org, admin: { ...member, ...client } };
}

/** Invites a member to the organization of `admin`, and signs them in. */
export async function createMember(server, admin, memberFields) {
  const { id, email } = await getBody(
    admin.post('/members', { email: createEmail(), fullName: 'Cory Colleague', ...memberFields }),
  );
  const client = createApiClient(server.url, await server.createToken(email));
  const { member } = await getBody(client.post('/auth/membership', { memberId: id }));
  return { ...member, ...client };
}

/** Creates an organization with an admin, a manager, and an employee who reports to the manager. */
export async function createCompany(server, { org: orgFields, employee: employeeFields } = {}) {
  const { org, admin } = await createOrg(server, orgFields);
  const manager = await createMember(server, admin, { fullName: 'Max Manager', role: 'manager' });
  const employee = await createMember(server, admin, {
    fullName: 'Eve Employee',
    managerId: manager.id,
    ...employeeFields,
  });
  return { org, admin, manager, employee };
}
