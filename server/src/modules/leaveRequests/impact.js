import { splitIntoBatches } from '@hourwell/domain/collections';
import { roundDays } from '@hourwell/domain/leave/balance';
import { listChargedDates } from '@hourwell/domain/leaveRequests/chargedDates';
import { findLowestCoverage } from '@hourwell/domain/leaveRequests/coverage';
import { ACTIVE_STATES, isActiveRequest } from '@hourwell/domain/leaveRequests/rules';
import { getRequest } from '../approvals/decisions.js';
import { getBalance } from '../leave/availableDays.js';
import { getLeaveType } from '../leave/types.js';
import { assertDecisionPermission } from '../members/approvers.js';
import { getMember } from '../members/lookup.js';
import { members } from '../members/tables.js';
import { listPublishedShifts } from '../shifts/lookup.js';
import { listTeammateAbsences } from './absences.js';
import { listLeaveDates } from './lookup.js';
import { attachChargedDates } from './storage.js';
import { leaveRequests } from './tables.js';
import { buildTeammateFilter } from './teammates.js';
import { loadWorkCalendars } from './workCalendar.js';

const BATCH_MEMBER_COUNT = 200;

async function getBalanceChange(context, request) {
  const { requiresBalance } = await getLeaveType(context, request.leaveTypeId);
  if (!requiresBalance) {
    return null;
  }

  // The available days already exclude those that an active request holds.
  const { availableDays } = await getBalance(context, request);
  const heldDays = isActiveRequest(request) ? request.days : 0;
  return { beforeDays: roundDays(availableDays + heldDays), afterDays: availableDays };
}

async function listWorkingDates(context, teammates, { startDate, endDate }) {
  const workingDates = [];
  for (const batch of splitIntoBatches(teammates, BATCH_MEMBER_COUNT)) {
    const calendars = await loadWorkCalendars(context, batch, { startDate, endDate });
    for (const [memberId, calendar] of calendars) {
      const memberDates = listChargedDates({ startDate, endDate }, calendar);
      workingDates.push(...memberDates.map(({ date }) => ({ memberId, date })));
    }
  }
  return workingDates;
}

async function getTeamCoverage(context, request, member) {
  const teammates = await context.db
    .select({ id: members.id, workingWeekdays: members.workingWeekdays })
    .from(members)
    .where(buildTeammateFilter(member));
  const [{ chargedDates }] = await attachChargedDates(context, [request]);
  const workingDates = await listWorkingDates(context, teammates, request);
  const leaveDates = await listLeaveDates(context, {
    memberIds: teammates.map(teammate => teammate.id),
    from: request.startDate,
    to: request.endDate,
    states: ACTIVE_STATES,
  });

  const dates = chargedDates.map(({ date }) => date);
  return {
    teamSize: teammates.length + 1,
    lowestCoverage: findLowestCoverage(dates, { workingDates, leaveDates }),
  };
}

/** Returns what an approver weighs: the balance, the team's absences and the shifts to cover. */
export async function getLeaveImpact(context, requestId) {
  const request = await getRequest(context, leaveRequests, requestId);
  const member = await getMember(context, request.memberId);
  await assertDecisionPermission(context, member);

  const range = { from: request.startDate, to: request.endDate };
  return {
    balance: await getBalanceChange(context, request),
    ...(await listTeammateAbsences(context, member, request)),
    ...(await getTeamCoverage(context, request, member)),
    shifts: await listPublishedShifts(context, { memberIds: [member.id], ...range }),
  };
}
