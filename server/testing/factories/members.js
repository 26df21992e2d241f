import { getBody } from '../apiClient.js';

export function createTeam(admin, teamFields) {
  return getBody(admin.post('/teams', { name: 'Dock', ...teamFields }));
}

export function deactivateMember(admin, member) {
  return getBody(admin.post(`/members/${member.id}/deactivate`));
}
