import { sumBy } from '../collections.js';
import { SECOND_MS, getZoneOffsetMs } from '../time.js';

/** Negative when the clocks went forward during the punch. */
function getClockChangeSeconds({ inAt, outAt }, timezone) {
  return (getZoneOffsetMs(inAt, timezone) - getZoneOffsetMs(outAt, timezone)) / SECOND_MS;
}

/** Limits each break to the time that is left, since a day never goes below zero. */
function listBreakTerms({ segments, breaks }) {
  let remainingSeconds = sumBy(segments, segment => segment.seconds);

  return breaks.map(({ shift, punchedOutSeconds, seconds }) => {
    const previousSeconds = remainingSeconds;
    remainingSeconds = Math.max(0, remainingSeconds - seconds);
    return {
      kind: 'break',
      seconds: remainingSeconds - previousSeconds,
      breakMin: shift.breakMin,
      punchedOutSeconds,
    };
  });
}

/**
 * Explains a result of `calculateDailyHours` as `{ kind, seconds }` terms that sum to its
 * `workedSeconds`. The first term is the length of the punches as read from a wall clock.
 */
export function listArithmeticTerms(day, timezone) {
  if (day.segments.length === 0) {
    return [];
  }

  const sumSegments = getSeconds => sumBy(day.segments, getSeconds);
  const adjustments = [
    {
      kind: 'clock_change',
      seconds: sumSegments(segment => getClockChangeSeconds(segment.punch, timezone)),
    },
    { kind: 'previous_week', seconds: -sumSegments(segment => segment.previousWeekSeconds ?? 0) },
    { kind: 'next_week', seconds: -sumSegments(segment => segment.nextWeekSeconds ?? 0) },
  ].filter(term => term.seconds !== 0);
  const wallClockSeconds =
    sumSegments(segment => segment.seconds) - sumBy(adjustments, term => term.seconds);

  return [{ kind: 'punched', seconds: wallClockSeconds }, ...adjustments, ...listBreakTerms(day)];
}
