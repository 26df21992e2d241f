// Statuses: employee, their manager, another manager, HOD, admin, another organization, no token.
export function listMessageRows({ teammate, team, directThread, teamThread, notification }) {
  // The direct thread is between the employee and their manager.
  const params = { id: directThread.id };
  return [
    {
      route: 'GET /messages',
      statuses: [200, 200, 200, 200, 200, 200, 401],
      query: { view: 'inbox', limit: 10 },
    },
    { route: 'GET /messages/unread-count', statuses: [200, 200, 200, 200, 200, 200, 401] },
    {
      route: 'POST /messages',
      variant: 'to everyone',
      statuses: [403, 403, 403, 201, 201, 201, 401],
      body: { audience: 'all', body: 'Fire drill' },
    },
    {
      route: 'POST /messages',
      variant: 'to the team',
      statuses: [403, 201, 403, 201, 201, 404, 401],
      body: { audience: 'team', targetId: team.id, body: 'Fire drill' },
    },
    {
      route: 'POST /messages',
      variant: 'direct',
      statuses: [201, 201, 201, 201, 201, 404, 401],
      body: { audience: 'direct', targetId: teammate.id, body: 'Hello' },
    },
    { route: 'GET /threads/:id', statuses: [200, 200, 403, 403, 403, 404, 401], params },
    {
      route: 'GET /threads/:id',
      variant: 'team announcement',
      statuses: [200, 200, 403, 200, 200, 404, 401],
      params: { id: teamThread.id },
    },
    {
      route: 'GET /threads/:id/messages',
      statuses: [200, 200, 403, 403, 403, 404, 401],
      params,
      query: { order: 'asc', limit: 10 },
    },
    {
      route: 'POST /threads/:id/messages',
      statuses: [201, 201, 403, 403, 403, 404, 401],
      params,
      body: { body: 'Thanks' },
    },
    {
      route: 'POST /threads/:id/read',
      statuses: [204, 204, 403, 403, 403, 404, 401],
      params,
      body: { sequenceNumber: 1 },
    },
    {
      route: 'GET /threads/:id/readers',
      statuses: [200, 200, 403, 403, 403, 404, 401],
      params,
      query: { limit: 10 },
    },
    {
      route: 'GET /notifications',
      statuses: [200, 200, 200, 200, 200, 200, 401],
      query: { limit: 10 },
    },
    { route: 'GET /notifications/unread-count', statuses: [200, 200, 200, 200, 200, 200, 401] },
    {
      route: 'POST /notifications/read',
      statuses: [204, 403, 403, 403, 403, 404, 401],
      body: { id: notification.id },
    },
    { route: 'GET /notifications/preferences', statuses: [200, 200, 200, 200, 200, 200, 401] },
    {
      route: 'PATCH /notifications/preferences/:category',
      statuses: [200, 200, 200, 200, 200, 200, 401],
      params: { category: 'leave' },
      body: { isEmailEnabled: false, isAlertEnabled: false },
    },
  ];
}
