// Loads the `calendar` that `listChargedDates` counts with.
import { groupBy } from '@hourwell/domain/collections';
import { getStartOfDate, getWeekRange, listDates } from '@hourwell/domain/time';
import { listHolidaysInRange } from '../holidays/lookup.js';
import { listPublishedShifts } from '../shifts/lookup.js';

/** Returns a Map from each member's id to their current calendar for the given dates. */
export async function loadWorkCalendars(context, members, { startDate, endDate }) {
  const { weekStart, timezone } = context.org;
  const weeks = {
    from: getWeekRange(startDate, weekStart).from,
    to: getWeekRange(endDate, weekStart).to,
  };
  const memberIds = members.map(member => member.id);
  const holidays = await listHolidaysInRange(context, { from: startDate, to: endDate });
  const shifts = await listPublishedShifts(context, { memberIds, ...weeks });

  const shiftsByMemberId = groupBy(shifts, shift => shift.memberId);
  const days = listDates(weeks).map(date => ({ date, start: getStartOfDate(date, timezone) }));
  const getShiftDate = shift => days.findLast(day => day.start <= shift.start).date;

  return new Map(
    members.map(({ id, workingWeekdays }) => {
      const shiftDates = [...new Set(shiftsByMemberId.get(id)?.map(getShiftDate))];
      const weekdayPeriods = [{ from: startDate, workingWeekdays }];
      return [id, { weekStart, holidays, shiftDates, weekdayPeriods }];
    }),
  );
}
