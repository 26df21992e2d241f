import { listAccountRows } from './table/accounts.js';
import { listLeaveBalanceRows } from './table/leaveBalances.js';
import { listLeaveRequestRows } from './table/leaveRequests.js';
import { listMemberRows } from './table/members.js';
import { listMessageRows } from './table/messages.js';
import { listPayrollRows } from './table/payroll.js';
import { listPunchRows } from './table/punches.js';
import { listReportRows } from './table/reports.js';
import { listRequestRows } from './table/requests.js';
import { listShiftRows } from './table/shifts.js';

/** The columns of a row's `statuses`. `foreignAdmin` is the admin of another organization. */
export const CALLER_NAMES = [
  'employee',
  'manager',
  'otherManager',
  'hod',
  'admin',
  'foreignAdmin',
  'anonymous',
];

/**
 * A row is one valid request: `route`, and its `params`, `query`, JSON `body`, or multipart `file`
 * and `form`. `variant` distinguishes the rows of one route. Malformed requests are derived from
 * the fields, so a row includes the optional ones too.
 */
export function listAccessRows(records, signInCode) {
  return [
    ...listAccountRows(records, signInCode),
    ...listMemberRows(records),
    ...listPunchRows(records),
    ...listShiftRows(records),
    ...listRequestRows(records),
    ...listLeaveBalanceRows(records),
    ...listLeaveRequestRows(records),
    ...listPayrollRows(records),
    ...listReportRows(records),
    ...listMessageRows(records),
  ];
}

export function getRowTitle({ route, variant }) {
  return variant ? `${route} (${variant})` : route;
}
