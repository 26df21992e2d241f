import { createCalendar } from '@hourwell/domain/hours/calendar';
import { calculateDailyHours } from '@hourwell/domain/hours/dailyHours';
import { calculateProjection } from '@hourwell/domain/hours/projection';
import { selectPage } from '../../db/pagination.js';
import { memberSortKey, selectMembers } from '../members/lookup.js';
import { loadHoursRecords } from './hoursRecords.js';

// Keeps the event loop responsive while a whole organization is calculated.
const BATCH_MEMBER_COUNT = 200;

/**
 * Returns `{ member, days, getProjection }` for each of `members`, where `days` holds the result of
 * `calculateDailyHours` for each date of the inclusive `range`. Checks no permission.
 */
export async function loadMemberHours(context, members, range) {
  const { clock, org } = context;
  const memberIds = members.map(member => member.id);
  const getRecords = await loadHoursRecords(context, memberIds, range);
  const settings = {
    calendar: createCalendar(range, org),
    overtimeWeeklyHours: org.overtimeWeeklyHours,
    now: clock.now(),
  };

  return members.map(member => ({
    member,
    days: calculateDailyHours(getRecords(member.id), settings),
    getProjection: () => calculateProjection(getRecords(member.id), settings),
  }));
}

/**
 * Yields the result of `loadMemberHours` for each member who matches the condition `where`, in name
 * order, starting after `cursor`. Members are loaded in batches.
 */
export async function* iterateMemberHours(context, { where, range, cursor }) {
  let nextCursor = cursor;
  do {
    const page = { limit: BATCH_MEMBER_COUNT, cursor: nextCursor };
    const batch = await selectPage(selectMembers(context), { where, sortKey: memberSortKey, page });
    yield* await loadMemberHours(context, batch.items, range);
    nextCursor = batch.nextCursor;
  } while (nextCursor);
}
