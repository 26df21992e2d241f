import { createCalendar } from '@hourwell/domain/hours/calendar';
import { calculateDailyHours } from '@hourwell/domain/hours/dailyHours';
import { calculateProjection } from '@hourwell/domain/hours/projection';
import { loadHoursRecords } from './hoursRecords.js';
import { iterateMemberBatches } from './memberBatches.js';
import { rowReader, timeReader } from './recordReaders.js';

/**
 * Returns a function from one of `members` to `{ member, days, getProjection }`, where `days` holds
 * the result of `calculateDailyHours` for each date of the inclusive `range`. Checks no permission.
 */
export async function loadHoursCalculator(context, members, range, reader = timeReader) {
  const { clock, org } = context;
  const memberIds = members.map(member => member.id);
  const getRecords = await loadHoursRecords(context, memberIds, range, reader);
  const settings = {
    calendar: createCalendar(range, org),
    overtimeWeeklyHours: org.overtimeWeeklyHours,
    now: clock.now(),
  };

  return member => ({
    member,
    days: calculateDailyHours(getRecords(member.id), settings),
    getProjection: () => calculateProjection(getRecords(member.id), settings),
  });
}

/** Returns the hours of each of `members`, with every column of their punches and shifts. */
export async function loadMemberHours(context, members, range) {
  return members.map(await loadHoursCalculator(context, members, range, rowReader));
}

/** Yields the hours of each member who matches the condition `where`, in name order after `cursor`. */
export async function* iterateMemberHours(context, { where, range, cursor }) {
  const batches = iterateMemberBatches(context, { where, cursor }, async members => ({
    members,
    calculateHours: await loadHoursCalculator(context, members, range),
  }));
  for await (const { members, calculateHours } of batches) {
    for (const member of members) {
      yield calculateHours(member);
    }
  }
}
