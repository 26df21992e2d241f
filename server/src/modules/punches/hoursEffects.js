import { groupBy } from '@hourwell/domain/collections';
import { createCalendar } from '@hourwell/domain/hours/calendar';
import { calculateHoursEffect } from '@hourwell/domain/punches/hoursEffect';
import { getDateInZone, getWeekRange } from '@hourwell/domain/time';
import { loadHoursRecords } from '../timesheets/hoursRecords.js';

/** A wrong device clock can put the new times years from the old, so weeks are loaded singly. */
function listAffectedWeeks({ timezone, weekStart }, change) {
  const { punch, times } = change;
  const firstDates = [punch?.inAt, punch?.outAt, times?.inAt, times?.outAt]
    .filter(Boolean)
    .map(instant => getWeekRange(getDateInZone(instant, timezone), weekStart).from);
  return [...new Set(firstDates)].map(firstDate => ({ firstDate, change }));
}

/**
 * Returns a function from the `id` of a `{ id, memberId, punch, times }` change to its result of
 * `calculateHoursEffect`. Checks no permission.
 */
export async function loadHoursEffects(context, changes) {
  const { org, clock } = context;
  const effectById = new Map(changes.map(change => [change.id, []]));
  const affectedWeeks = changes
    .flatMap(change => listAffectedWeeks(org, change))
    .sort((first, second) => first.firstDate.localeCompare(second.firstDate));

  for (const [firstDate, items] of groupBy(affectedWeeks, item => item.firstDate)) {
    const week = getWeekRange(firstDate, org.weekStart);
    const memberIds = items.map(({ change }) => change.memberId);
    const getRecords = await loadHoursRecords(context, memberIds, week);
    const settings = {
      calendar: createCalendar(week, org),
      overtimeWeeklyHours: org.overtimeWeeklyHours,
      now: clock.now(),
    };
    for (const { change } of items) {
      const days = calculateHoursEffect(change, getRecords(change.memberId), settings);
      effectById.get(change.id).push(...days);
    }
  }
  return id => effectById.get(id) ?? [];
}
