// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listPayrollRows({ employee, draftPeriod, payslip, teammatePayslip, draftPayslip }) {
  const params = { id: draftPeriod.id };
  return [
    {
      route: 'GET /payperiods',
      statuses: [403, 403, 403, 200, 200, 200, 401],
      query: { limit: 10 },
    },
    {
      route: 'POST /payperiods',
      statuses: [403, 403, 403, 403, 201, 201, 401],
      body: { start: '2026-06-08', end: '2026-06-14', periodsPerYear: 52 },
    },
    { route: 'GET /payperiods/:id', statuses: [403, 403, 403, 200, 200, 404, 401], params },
    {
      route: 'PATCH /payperiods/:id',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params,
      body: { periodsPerYear: 53 },
    },
    { route: 'DELETE /payperiods/:id', statuses: [403, 403, 403, 403, 204, 404, 401], params },
    {
      route: 'GET /payperiods/:id/payslips',
      statuses: [403, 403, 403, 200, 200, 404, 401],
      params,
      query: { search: 'Eve', limit: 10 },
    },
    { route: 'GET /payperiods/:id/summary', statuses: [403, 403, 403, 200, 200, 404, 401], params },
    { route: 'GET /payperiods/:id/export', statuses: [403, 403, 403, 200, 200, 404, 401], params },
    {
      route: 'POST /payperiods/:id/finalize',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params,
      body: { acknowledgeWarnings: true },
    },
    {
      route: 'GET /payslips',
      statuses: [200, 403, 403, 200, 200, 404, 401],
      query: { memberId: employee.id, limit: 10 },
    },
    {
      route: 'GET /payslips/:id',
      statuses: [200, 403, 403, 200, 200, 404, 401],
      params: { id: payslip.id },
    },
    {
      route: 'GET /payslips/:id',
      variant: "a teammate's",
      statuses: [403, 403, 403, 200, 200, 404, 401],
      params: { id: teammatePayslip.id },
    },
    {
      route: 'GET /payslips/:id',
      variant: 'draft',
      statuses: [403, 403, 403, 200, 200, 404, 401],
      params: { id: draftPayslip.id },
    },
    {
      route: 'GET /payslips/:id/pdf',
      statuses: [200, 403, 403, 200, 200, 404, 401],
      params: { id: payslip.id },
    },
    {
      route: 'PATCH /payslips/:id',
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params: { id: draftPayslip.id },
      body: { bonus: 50, bonusDirectDeposit: true, grossAdjustment: 10, adjustmentReason: 'Fare' },
    },
  ];
}
