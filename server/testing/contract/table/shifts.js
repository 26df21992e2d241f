import { buildShiftTimes } from '../../factories/shifts.js';
import { DATE_RANGE } from '../records.js';

const SHIFT = { ...buildShiftTimes('2026-06-06'), breakMin: 30, label: 'Dock' };

// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listShiftRows({ employee, hodReport, otherReport, team, shift }) {
  const memberId = employee.id;
  return [
    {
      route: 'GET /shifts',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      query: { ...DATE_RANGE, memberId, limit: 10 },
    },
    {
      route: 'POST /shifts',
      statuses: [403, 201, 403, 403, 201, 404, 401],
      body: { ...SHIFT, memberId },
    },
    {
      route: 'POST /shifts',
      variant: "for the HOD's team",
      statuses: [403, 403, 403, 201, 201, 404, 401],
      body: { ...SHIFT, memberId: hodReport.id },
    },
    {
      route: 'PATCH /shifts/:id',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      params: { id: shift.id },
      body: SHIFT,
    },
    {
      route: 'PATCH /shifts/:id',
      variant: "reassigned to the other manager's team",
      statuses: [403, 403, 403, 403, 200, 404, 401],
      params: { id: shift.id },
      body: { memberId: otherReport.id },
    },
    {
      route: 'DELETE /shifts/:id',
      statuses: [403, 204, 403, 403, 204, 404, 401],
      params: { id: shift.id },
    },
    {
      route: 'GET /weeks/:key/schedule',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params: { key: '2026-W23' },
      query: { memberId, teamId: team.id, search: 'Eve', limit: 10 },
    },
    {
      route: 'POST /weeks/:key/copy',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      params: { key: '2026-W24' },
      body: { teamId: team.id },
    },
    {
      route: 'POST /weeks/:key/publish',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      params: { key: '2026-W23' },
      body: { teamId: team.id },
    },
    {
      route: 'POST /weeks/:key/publish',
      variant: "the caller's scope",
      statuses: [403, 200, 200, 200, 200, 200, 401],
      params: { key: '2026-W23' },
    },
  ];
}
