import { hasPermission } from '@hourwell/domain/permissions';
import { homeRoutes } from './home';
import { leaveRoutes } from './leave';
import { leaveRequestRoutes } from './leaveRequests';
import { staffRoutes } from './members';
import { punchRoutes } from './punches';
import { timesheetRoutes } from './timesheets';

/**
 * A route is `{ name, path, component, permission?, options? }`, and its title is the string
 * `screens.<name>`. Route params are strings, because they are part of the URL.
 */
export const memberRoutes = [
  ...homeRoutes,
  ...punchRoutes,
  ...timesheetRoutes,
  ...leaveRoutes,
  ...leaveRequestRoutes,
  ...staffRoutes,
];

export function listPermittedRoutes(member) {
  return memberRoutes.filter(route => !route.permission || hasPermission(member, route.permission));
}
