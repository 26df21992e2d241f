import { DATE_RANGE } from '../records.js';

// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listReportRows({ hod, teamShare, orgShare }) {
  const params = { type: 'hours' };
  return [
    {
      route: 'GET /reports/:type',
      statuses: [403, 200, 200, 200, 200, 200, 401],
      params,
      query: { ...DATE_RANGE, limit: 10 },
    },
    {
      route: 'GET /reports/:type/export',
      statuses: [403, 200, 200, 200, 200, 200, 401],
      params,
      query: DATE_RANGE,
    },
    {
      route: 'POST /reports/:type/forward',
      statuses: [403, 201, 201, 201, 201, 404, 401],
      params,
      body: { ...DATE_RANGE, recipientIds: [hod.id], note: 'For review' },
    },
    {
      route: 'GET /report-recipients',
      statuses: [403, 200, 200, 200, 200, 200, 401],
      query: { limit: 10 },
    },
    {
      route: 'GET /report-shares',
      statuses: [403, 200, 200, 200, 200, 200, 401],
      query: { limit: 10 },
    },
    {
      route: 'GET /report-shares/:id',
      variant: "the manager's team",
      statuses: [403, 200, 403, 200, 200, 404, 401],
      params: { id: teamShare.id },
      query: { limit: 10 },
    },
    {
      route: 'GET /report-shares/:id',
      variant: 'the whole organization',
      statuses: [403, 403, 403, 200, 200, 404, 401],
      params: { id: orgShare.id },
    },
    {
      route: 'GET /report-shares/:id/export',
      statuses: [403, 200, 403, 200, 200, 404, 401],
      params: { id: teamShare.id },
    },
  ];
}
