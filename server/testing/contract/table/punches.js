import { START_INSTANT } from '../../constants.js';
import { DATE_RANGE, OPEN_PUNCH_CLIENT_ID } from '../records.js';

const TAP = { kind: 'in', deviceTime: START_INSTANT, queuedMs: 0, note: 'Gate 2' };

// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listPunchRows({ employee, team, punch, flaggedPunch, openPunch, conflict }) {
  const memberId = employee.id;
  const teamQuery = { teamId: team.id, date: '2026-05-25', search: 'Eve' };
  return [
    {
      route: 'POST /punches',
      variant: "the clientId of the employee's punch",
      statuses: [200, 201, 201, 201, 201, 201, 401],
      body: { ...TAP, clientId: OPEN_PUNCH_CLIENT_ID },
    },
    { route: 'GET /punch-state', statuses: [200, 200, 200, 200, 200, 200, 401] },
    {
      route: 'GET /punches',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      query: { ...DATE_RANGE, memberId, limit: 10 },
    },
    {
      route: 'GET /punches/:id',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params: { id: punch.id },
    },
    {
      route: 'POST /punches/:id/close-forgotten',
      statuses: [201, 403, 403, 403, 403, 404, 401],
      params: { id: openPunch.id },
      body: { outAt: '2026-05-31T23:00:00Z', reason: 'Forgot' },
    },
    {
      route: 'POST /punches/:id/review',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      params: { id: flaggedPunch.id },
      body: { resolution: 'use_device_time', comment: 'Confirmed' },
    },
    {
      route: 'GET /punch-reviews',
      statuses: [403, 200, 200, 200, 200, 404, 401],
      query: { teamId: team.id, limit: 10 },
    },
    { route: 'GET /punch-reviews/count', statuses: [403, 200, 200, 200, 200, 200, 401] },
    {
      route: 'POST /punch-reviews/accept-late-syncs',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      body: { punchIds: [flaggedPunch.id] },
    },
    {
      route: 'POST /punch-corrections',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      body: {
        memberId,
        reason: 'Door log',
        payload: {
          punchId: punch.id,
          inAt: '2026-05-27T09:00:00Z',
          outAt: '2026-05-27T17:00:00Z',
          isVoid: false,
        },
        conflictIds: [conflict.id],
      },
    },
    {
      route: 'GET /punch-conflicts',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      query: { memberId, state: 'pending', limit: 10 },
    },
    {
      route: 'POST /punch-conflicts/:id/dismiss',
      statuses: [403, 200, 403, 403, 200, 404, 401],
      params: { id: conflict.id },
      body: { comment: 'Double tap' },
    },
    {
      route: 'GET /timesheets/:memberId',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params: { memberId },
      query: DATE_RANGE,
    },
    {
      route: 'GET /team-timesheets',
      statuses: [200, 200, 200, 200, 200, 404, 401],
      query: { ...teamQuery, overtimeOnly: false, limit: 10 },
    },
    {
      route: 'GET /team-timesheets/export',
      statuses: [200, 200, 200, 200, 200, 404, 401],
      query: teamQuery,
    },
    {
      route: 'GET /attendance',
      statuses: [200, 200, 200, 200, 200, 404, 401],
      query: { ...teamQuery, status: 'punched_out', limit: 10 },
    },
  ];
}
