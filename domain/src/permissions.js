export const ROLES = ['employee', 'manager', 'hod', 'admin'];

/** Whose records each role may act on: 'none', 'own', 'team', 'ownAndTeam' or 'all'. */
const PERMISSION_SCOPES = {
  // Profiles, punches, shifts, balances and requests.
  'records.read': { employee: 'own', manager: 'ownAndTeam', hod: 'all', admin: 'all' },
  'payslips.read': { employee: 'own', manager: 'own', hod: 'all', admin: 'all' },
  'payroll.read': { employee: 'none', manager: 'none', hod: 'all', admin: 'all' },
  'reports.read': { employee: 'none', manager: 'team', hod: 'all', admin: 'all' },
  // Within a team, only a member's approver decides.
  'requests.decide': { employee: 'none', manager: 'team', hod: 'team', admin: 'all' },
  // Punch reviews, scheduling and progress notes.
  'team.manage': { employee: 'none', manager: 'team', hod: 'team', admin: 'all' },
  'announcements.send': { employee: 'none', manager: 'team', hod: 'all', admin: 'all' },
  // Members, policy, balances, payroll and the organization.
  'org.manage': { employee: 'none', manager: 'none', hod: 'none', admin: 'all' },
};

export function getPermissionScope(actor, permission) {
  return PERMISSION_SCOPES[permission][actor.role];
}

export function hasPermission(actor, permission) {
  return getPermissionScope(actor, permission) !== 'none';
}

/** `member` needs `id`, `managerId` and `teamManagerId`. */
export function hasMemberPermission(actor, permission, member) {
  const own = member.id === actor.id;
  const team = member.managerId === actor.id || member.teamManagerId === actor.id;
  const resultByScope = { none: false, own, team, ownAndTeam: own || team, all: true };
  return resultByScope[getPermissionScope(actor, permission)];
}
