import auth from './auth.json';
import common from './common.json';
import corrections from './corrections.json';
import home from './home.json';
import leave from './leave.json';
import leaveRequests from './leaveRequests.json';
import members from './members.json';
import messages from './messages.json';
import notifications from './notifications.json';
import payroll from './payroll.json';
import punches from './punches.json';
import reports from './reports.json';
import requests from './requests.json';
import schedule from './schedule.json';
import settings from './settings.json';
import staffFiles from './staffFiles.json';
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
  corrections,
  requests,
  schedule,
  messages,
  settings,
  payroll,
  reports,
  staffFiles,
];
