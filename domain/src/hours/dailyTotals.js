import { HOUR_MS, getDateInZone, listDates } from '../time.js';

/** Returns `{ date, hours }` for each date of `range`. A punch counts on the date it starts. */
export function calculateDailyTotals(closedPunches, range, timezone) {
  return listDates(range).map(date => {
    const workedMs = closedPunches
      .filter(punch => getDateInZone(punch.inAt, timezone) === date)
      .reduce((sum, punch) => sum + (punch.outAt - punch.inAt), 0);
    return { date, hours: workedMs / HOUR_MS };
  });
}
