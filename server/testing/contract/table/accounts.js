// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listAccountRows({ org, employee }, signInCode) {
  return [
    { route: 'GET /health', statuses: [204, 204, 204, 204, 204, 204, 204] },
    {
      route: 'POST /auth/code',
      statuses: [204, 204, 204, 204, 204, 204, 204],
      body: { email: employee.email },
    },
    {
      route: 'POST /auth/verify',
      statuses: [200, 200, 200, 200, 200, 200, 200],
      body: { email: employee.email, code: signInCode },
    },
    { route: 'GET /auth/memberships', statuses: [200, 200, 200, 200, 200, 200, 401] },
    {
      route: 'POST /auth/membership',
      statuses: [200, 404, 404, 404, 404, 404, 401],
      body: { memberId: employee.id },
    },
    {
      route: 'POST /auth/logout',
      statuses: [204, 204, 204, 204, 204, 204, 401],
      body: { allDevices: true },
    },
    { route: 'GET /me', statuses: [200, 200, 200, 200, 200, 200, 401] },
    {
      route: 'PATCH /me',
      statuses: [200, 200, 200, 200, 200, 200, 401],
      body: { fullName: 'Nia Novak' },
    },
    {
      route: 'POST /device-tokens',
      statuses: [204, 204, 204, 204, 204, 204, 401],
      body: { token: 'device-1', platform: 'ios' },
    },
    {
      route: 'POST /orgs',
      statuses: [201, 201, 201, 201, 201, 201, 401],
      body: { name: 'Bolt', timezone: 'UTC', currency: 'EUR', weekStart: 1, fullName: 'Nia' },
    },
    {
      route: 'PATCH /orgs/:id',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params: { id: org.id },
      body: {
        name: 'Bolt',
        overtimeWeeklyHours: 38,
        overtimeMultiplier: 2,
        taxRatePct: 10,
        disabilityRatePct: 1,
      },
    },
  ];
}
