import { approvalsRouter } from './approvals/routes.js';
import { attendanceRouter } from './attendance/routes.js';
import { sessionRouter, signInRouter } from './auth/routes.js';
import { deviceTokensRouter } from './deviceTokens/routes.js';
import { documentsRouter } from './documents/routes.js';
import { holidaysRouter } from './holidays/routes.js';
import { leaveRouter } from './leave/routes.js';
import { leaveRequestsRouter } from './leaveRequests/routes.js';
import { membersRouter } from './members/routes.js';
import { messagesRouter } from './messages/routes.js';
import { notificationsRouter } from './notifications/routes.js';
import { orgCreationRouter, orgsRouter } from './orgs/routes.js';
import { payrollRouter } from './payroll/routes.js';
import { punchesRouter } from './punches/routes.js';
import { punchReviewsRouter } from './punchReviews/routes.js';
import { reportsRouter } from './reports/routes.js';
import { requestsRouter } from './requests/routes.js';
import { shiftsRouter } from './shifts/routes.js';
import { staffFilesRouter } from './staffFiles/routes.js';
import { timesheetsRouter } from './timesheets/routes.js';

/** Routes that need no token. */
export const publicRouters = [signInRouter];

/** Routes that need a token, which may act as no member yet. */
export const sessionRouters = [sessionRouter, orgCreationRouter];

/** Routes that need a token that acts as a member. Express tries them in order, so the busiest are first. */
export const memberRouters = [
  punchesRouter,
  attendanceRouter,
  timesheetsRouter,
  leaveRouter,
  leaveRequestsRouter,
  approvalsRouter,
  punchReviewsRouter,
  requestsRouter,
  shiftsRouter,
  holidaysRouter,
  messagesRouter,
  deviceTokensRouter,
  payrollRouter,
  reportsRouter,
  staffFilesRouter,
  documentsRouter,
  membersRouter,
  orgsRouter,
  notificationsRouter,
];
