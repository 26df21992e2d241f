import { hasPermission } from '@hourwell/domain/permissions';
import { correctionRoutes } from './corrections';
import { homeRoutes } from './home';
import { leaveRoutes } from './leave';
import { leaveRequestRoutes } from './leaveRequests';
import { staffRoutes } from './members';
import { messageRoutes } from './messages';
import { payrollRoutes } from './payroll';
import { punchRoutes } from './punches';
import { reportRoutes } from './reports';
import { requestRoutes } from './requests';
import { scheduleRoutes } from './schedule';
import { settingsRoutes } from './settings';
import { staffFileRoutes } from './staffFiles';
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
  ...correctionRoutes,
  ...requestRoutes,
  ...scheduleRoutes,
  ...messageRoutes,
  ...settingsRoutes,
  ...payrollRoutes,
  ...reportRoutes,
  ...staffFileRoutes,
];

export function listPermittedRoutes(member) {
  return memberRoutes.filter(route => !route.permission || hasPermission(member, route.permission));
}
