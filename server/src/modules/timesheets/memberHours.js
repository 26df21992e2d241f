import { setImmediate } from 'node:timers/promises';
import { createCalendar } from '@hourwell/domain/hours/calendar';
import { calculateDailyHours } from '@hourwell/domain/hours/dailyHours';
import { calculateProjection } from '@hourwell/domain/hours/projection';
import { loadHoursRecords } from './hoursRecords.js';
import { iterateMemberBatches } from './memberBatches.js';
import { rowReader, timeReader } from './recordReaders.js';

async function loadHoursCalculator(context, members, range, reader) {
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

/**
 * Returns `{ member, days, getProjection }` for each of `members`, where `days` holds the result of
 * `calculateDailyHours` for each date of the inclusive `range`. Checks no permission.
 */
export async function loadMemberHours(context, members, range, reader = rowReader) {
  return members.map(await loadHoursCalculator(context, members, range, reader));
}

async function* calculateEachMember(members, calculateHours) {
  for (const member of members) {
    yield calculateHours(member);
    // Lets other requests run, and the queries of the following batches.
    await setImmediate();
  }
}

/** Like `loadMemberHours` with `timeReader`, but returns an async iterator instead of an array. */
export async function loadHoursIterator(context, members, range) {
  const calculateHours = await loadHoursCalculator(context, members, range, timeReader);
  return calculateEachMember(members, calculateHours);
}

/** Yields the hours of each member who matches the condition `where`, by name, after `cursor`. */
export async function* iterateMemberHours(context, { where, range, cursor }) {
  const loadBatch = members => loadHoursIterator(context, members, range);
  for await (const batch of iterateMemberBatches(context, { where, cursor }, loadBatch)) {
    yield* batch;
  }
}
