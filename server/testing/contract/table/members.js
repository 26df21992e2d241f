const PROFILE = {
  email: 'nia@example.com',
  fullName: 'Nia Novak',
  role: 'employee',
  workingWeekdays: [1],
  hoursPerDay: 8,
  jobTitle: 'Packer',
  hireDate: '2026-05-01',
  payType: 'hourly',
  hourlyRate: 20,
  annualSalary: 40_000,
  taxRatePct: 10,
  disabilityRatePct: 1,
  insurancePlan: 'Basic',
  insurancePolicyNo: 'P-1',
  bankRefMasked: '12345678',
  benefits: ['Gym'],
  privileges: ['Parking'],
};

// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listMemberRows({ employee, manager, otherReport, inactiveMember, team, document }) {
  const params = { id: employee.id };
  return [
    {
      route: 'GET /members',
      statuses: [200, 200, 200, 200, 200, 404, 401],
      query: { teamId: team.id, search: 'Eve', status: 'active', limit: 10 },
    },
    {
      route: 'GET /colleagues',
      statuses: [200, 200, 200, 200, 200, 404, 401],
      query: { teamId: team.id, search: 'Eve', group: 'all', limit: 10 },
    },
    { route: 'GET /members/:id', statuses: [200, 200, 403, 200, 200, 404, 401], params },
    {
      route: 'POST /members',
      statuses: [403, 403, 403, 403, 201, 404, 401],
      body: { ...PROFILE, managerId: manager.id, teamId: team.id },
    },
    {
      route: 'PATCH /members/:id',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params,
      body: { role: 'admin', hourlyRate: 99, managerId: manager.id, teamId: team.id },
    },
    {
      route: 'POST /members/:id/deactivate',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params,
    },
    {
      route: 'POST /members/:id/reactivate',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params: { id: inactiveMember.id },
    },
    {
      route: 'POST /members/:id/resend-invitation',
      statuses: [403, 403, 403, 403, 204, 404, 401],
      params: { id: otherReport.id },
    },
    {
      route: 'POST /members/:id/progress-notes',
      statuses: [403, 201, 403, 403, 201, 404, 401],
      params,
      body: { text: 'Forklift licence' },
    },
    {
      route: 'POST /members/import',
      statuses: [403, 403, 403, 403, 200, 200, 401],
      file: { name: 'staff.csv', content: 'Name,Email\nNia Novak,nia@example.com' },
      form: { dryRun: true, effectiveDate: '2026-06-01', dateOrder: 'dmy' },
    },
    { route: 'GET /members/export', statuses: [403, 403, 403, 403, 200, 200, 401] },
    {
      route: 'GET /teams',
      statuses: [200, 200, 200, 200, 200, 404, 401],
      query: { managerId: manager.id, search: 'Dock', limit: 10 },
    },
    {
      route: 'POST /teams',
      statuses: [403, 403, 403, 403, 201, 404, 401],
      body: { name: 'Yard', managerId: manager.id },
    },
    {
      route: 'PATCH /teams/:id',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params: { id: team.id },
      body: { name: 'Yard', managerId: manager.id },
    },
    {
      route: 'DELETE /teams/:id',
      statuses: [403, 403, 403, 403, 204, 404, 401],
      params: { id: team.id },
    },
    {
      route: 'GET /members/:id/documents',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params,
      query: { limit: 10 },
    },
    {
      route: 'POST /members/:id/documents',
      statuses: [201, 201, 403, 403, 201, 404, 401],
      params,
      file: { name: 'licence.txt', content: 'Forklift' },
    },
    {
      route: 'GET /documents/:id',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params: { id: document.id },
    },
    {
      route: 'DELETE /documents/:id',
      variant: 'uploaded by the admin',
      statuses: [403, 403, 403, 403, 204, 404, 401],
      params: { id: document.id },
    },
  ];
}
