import { calculateDailyHours, convertToHours } from '../hours/dailyHours.js';

/**
 * Returns `{ date, hoursBefore, hoursAfter }` for each date whose hours change when `times` replace
 * `punch`. Without `punch` they are added, and without `times` it is removed. `records` and
 * `settings` are those of `calculateDailyHours`.
 */
export function calculateHoursEffect({ punch, times }, records, settings) {
  const otherPunches = records.punches.filter(({ id }) => id !== punch?.id);
  const punches = times ? [...otherPunches, times] : otherPunches;
  const changedDays = calculateDailyHours({ ...records, punches }, settings);

  return calculateDailyHours(records, settings)
    .map((day, index) => ({
      date: day.date,
      hoursBefore: convertToHours(day.workedSeconds),
      hoursAfter: convertToHours(changedDays[index].workedSeconds),
    }))
    .filter(day => day.hoursBefore !== day.hoursAfter);
}
