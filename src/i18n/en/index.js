import auth from './auth.json';
import common from './common.json';
import home from './home.json';
import leave from './leave.json';
import leaveRequests from './leaveRequests.json';
import members from './members.json';
import notifications from './notifications.json';
import punches from './punches.json';
import timesheets from './timesheets.json';

export const stringBundles = [
  auth,
  common,
  home,
  leave,
  leaveRequests,
  members,
  notifications,
  punches,
  timesheets,
];
