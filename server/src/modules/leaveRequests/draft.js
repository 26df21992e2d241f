// A draft is a counted request that is not saved. The preview and the submission both build and
// check one, so they cannot disagree.
import { listChargedDates, sumChargedDays } from '@hourwell/domain/leaveRequests/chargedDates';
import { areRequestsOverlapping } from '@hourwell/domain/leaveRequests/rules';
import { and, eq } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ConflictError } from '../../errors.js';
import { assertDaysAvailable, getBalance } from '../leave/availableDays.js';
import { findDateWithAvailableDays } from '../leave/projection.js';
import { getLeaveType } from '../leave/types.js';
import { assertDecisionPermission } from '../members/approvers.js';
import { attachChargedDates, buildRangeFilter, listActiveRequests } from './storage.js';
import { leaveRequests } from './tables.js';
import { loadWorkCalendars } from './workCalendar.js';

const queryRequestsInRange = definePreparedQuery(
  'leave_in_range',
  (context, { memberId, ...range }) =>
    listActiveRequests(context, and(eq(leaveRequests.memberId, memberId), buildRangeFilter(range))),
);

/** `isRecorded` is true when an approver enters the leave for `member`. */
export async function buildDraft(context, member, input) {
  const isRecorded = member.id !== context.actor.id;
  if (isRecorded) {
    await assertDecisionPermission(context, member);
  }

  const leaveType = await getLeaveType(context, input.leaveTypeId);
  const calendar = (await loadWorkCalendars(context, [member], input)).get(member.id);
  const chargedDates = listChargedDates(input, calendar);
  const fields = {
    ...input,
    memberId: member.id,
    halfDayPart: input.halfDay ? (input.halfDayPart ?? 'am') : null,
    days: sumChargedDays(chargedDates),
  };
  const balance = leaveType.requiresBalance ? await getBalance(context, fields) : null;
  return { member, isRecorded, leaveType, calendar, chargedDates, fields, balance };
}

/** Throws a ConflictError for the first rule that blocks the draft. */
export async function assertDraftAllowed(context, draft) {
  assertMemberEmployed(draft.member);
  assertTypeAvailable(draft.leaveType);
  assertHasWorkingDay(draft.fields);
  await assertNoOverlap(context, draft);
  if (draft.balance) {
    await assertBalanceSufficient(context, draft);
  }
}

function assertMemberEmployed({ id, status }) {
  if (status === 'inactive') {
    throw new ConflictError('member_inactive', `Member ${id} has status "inactive".`);
  }
}

function assertTypeAvailable({ id, archivedAt }) {
  if (archivedAt) {
    throw new ConflictError('leave_type_archived', `Leave type ${id} is archived.`);
  }
}

export function assertHasWorkingDay({ startDate, endDate, days }) {
  if (days === 0) {
    throw new ConflictError('no_working_day', `${startDate} to ${endDate} has no working day.`);
  }
}

async function assertNoOverlap(context, { fields, chargedDates }) {
  const range = { from: fields.startDate, to: fields.endDate };
  const requests = await queryRequestsInRange(context, { memberId: fields.memberId, ...range });
  const overlappingRequest = (await attachChargedDates(context, requests)).find(request =>
    areRequestsOverlapping(request, { ...fields, chargedDates }),
  );

  if (overlappingRequest) {
    const { id, state, startDate, endDate, leaveTypeId } = overlappingRequest;
    const leaveType = await getLeaveType(context, leaveTypeId);
    throw new ConflictError(
      'leave_overlap',
      `Request ${id} already covers ${startDate} to ${endDate}.`,
      { leaveRequestId: id, leaveTypeName: leaveType.name, state, startDate, endDate },
    );
  }
}

async function assertBalanceSufficient(context, { balance, fields }) {
  try {
    assertDaysAvailable(balance, fields.days);
  } catch (error) {
    if (error.code === 'insufficient_balance') {
      error.details.availableOn = await findDateWithAvailableDays(context, fields);
    }
    throw error;
  }
}
