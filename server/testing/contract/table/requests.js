import { buildShiftTimes } from '../../factories/shifts.js';

// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listRequestRows(records) {
  const { employee, teammate, punch, shift, correction, incomingSwap } = records;
  const params = { id: correction.id };
  return [
    {
      route: 'GET /requests',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      query: { memberId: employee.id, kind: 'swap', state: 'pending', limit: 10 },
    },
    { route: 'GET /requests/:id', statuses: [200, 200, 403, 200, 200, 404, 401], params },
    {
      route: 'GET /requests/:id',
      variant: 'a swap offered to the employee',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params: { id: incomingSwap.id },
    },
    {
      route: 'POST /requests',
      variant: 'punch correction',
      statuses: [201, 403, 403, 403, 403, 404, 401],
      body: {
        kind: 'punchCorrection',
        reason: 'Flat battery',
        payload: { punchId: punch.id, inAt: '2026-05-25T08:00:00Z' },
      },
    },
    {
      route: 'POST /requests',
      variant: 'swap',
      statuses: [201, 403, 403, 403, 403, 404, 401],
      body: {
        kind: 'swap',
        reason: 'Exam',
        payload: { shiftId: shift.id, colleagueId: teammate.id },
      },
    },
    {
      route: 'POST /requests',
      variant: 'shift change',
      statuses: [201, 403, 403, 403, 403, 404, 401],
      body: {
        kind: 'change',
        reason: 'Dentist',
        payload: { shiftId: shift.id, ...buildShiftTimes('2026-06-04', '11:00', '19:00') },
      },
    },
    {
      route: 'POST /requests/:id/accept',
      statuses: [200, 403, 403, 403, 403, 404, 401],
      params: { id: incomingSwap.id },
      body: { returnShiftId: shift.id },
    },
    {
      route: 'POST /requests/:id/decline',
      statuses: [200, 403, 403, 403, 403, 404, 401],
      params: { id: incomingSwap.id },
    },
    {
      route: 'POST /requests/:id/decide',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      params,
      body: { decision: 'approved', comment: 'Confirmed' },
    },
    {
      route: 'POST /requests/:id/decide',
      variant: "the manager's own",
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params: { id: records.managerCorrection.id },
      body: { decision: 'approved' },
    },
    {
      route: 'POST /requests/:id/decide',
      variant: 'the HOD is the approver',
      statuses: [403, 403, 403, 200, 200, 404, 401],
      params: { id: records.hodReportCorrection.id },
      body: { decision: 'approved' },
    },
    { route: 'POST /requests/:id/cancel', statuses: [200, 403, 403, 403, 403, 404, 401], params },
    {
      route: 'GET /approvals',
      statuses: [403, 200, 200, 200, 200, 200, 401],
      query: { view: 'pending', category: 'leave', limit: 10 },
    },
    { route: 'GET /approvals/counts', statuses: [403, 200, 200, 200, 200, 200, 401] },
  ];
}
