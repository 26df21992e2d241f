import { listArithmeticTerms } from '@hourwell/domain/hours/arithmetic';
import { convertToHours, sumDailyHours } from '@hourwell/domain/hours/dailyHours';
import { hasMemberPermission } from '@hourwell/domain/permissions';
import { getProposedTimes } from '@hourwell/domain/punches/flags';
import { getDateInZone } from '@hourwell/domain/time';
import { getPermittedMember } from '../members/access.js';
import { getToday } from '../orgs/calendar.js';
import { findOpenPunch, serializePunch } from '../punches/lookup.js';
import { loadMemberHours } from './memberHours.js';

/** Returns the member's open punch if it has been running on a date of `range`. */
async function findRunningPunch(context, memberId, { from, to }) {
  const punch = await findOpenPunch(context, memberId);
  const isInRange =
    punch && getDateInZone(punch.inAt, context.org.timezone) <= to && from <= getToday(context);
  return isInRange ? punch : null;
}

function listDayPunches(context, { date, segments, proposal }, openPunch) {
  const isOpenOnDate = openPunch && getDateInZone(openPunch.inAt, context.org.timezone) === date;
  const dayPunches = [
    ...segments.map(segment => segment.punch),
    ...(proposal?.flaggedPunches ?? []),
    ...(isOpenOnDate ? [openPunch] : []),
  ];
  return [...new Set(dayPunches)]
    .sort((first, second) => getProposedTimes(first).inAt - getProposedTimes(second).inAt)
    .map(punch => serializePunch(context, punch));
}

function serializeDay(context, day, openPunch) {
  return {
    date: day.date,
    hours: convertToHours(day.workedSeconds),
    overtimeHours: convertToHours(day.overtimeSeconds),
    scheduledHours: convertToHours(day.scheduledSeconds),
    unreviewedHours: convertToHours(day.unreviewedSeconds),
    proposedHours: day.proposal && convertToHours(day.proposal.workedSeconds),
    missedShiftCount: day.missedShifts.length,
    shifts: day.shifts,
    leave: day.leave,
    punches: listDayPunches(context, day, openPunch),
    arithmetic: listArithmeticTerms(day, context.org.timezone),
  };
}

export async function getTimesheet(context, memberId, range) {
  const member = await getPermittedMember(context, 'records.read', memberId);
  const [{ days }] = await loadMemberHours(context, [member], range);
  const openPunch = await findRunningPunch(context, memberId, range);

  return {
    memberId,
    fullName: member.fullName,
    dailyTotals: days.map(day => serializeDay(context, day, openPunch)),
    ...sumDailyHours(days),
    openPunch: openPunch && serializePunch(context, openPunch),
    canAddPunch:
      memberId === context.actor.id || hasMemberPermission(context.actor, 'team.manage', member),
  };
}
