import { groupBy, sumBy } from '../collections.js';
import {
  findIntervalAt,
  getOverlapSeconds,
  getUnixSecond,
  listOverlappingIntervals,
} from './intervals.js';

const SECONDS_PER_MINUTE = 60;

const sumSeconds = segments => sumBy(segments, segment => segment.seconds);

/** A tie goes to the earlier item. */
function findMaxBy(items, getValue) {
  return items.reduce((max, item) => (getValue(item) > getValue(max) ? item : max), items[0]);
}

/** Returns the parts of a closed punch: one on its start date, and one more past the week's end. */
function splitAtWeekEnd(calendar, punch, { startSecond, endSecond }) {
  const day = findIntervalAt(calendar, startSecond);
  if (!day) {
    return [];
  }

  const movedSeconds = Math.max(0, endSecond - day.nextWeek.startSecond);
  const keptSeconds = endSecond - startSecond - movedSeconds;
  const segment = { punch, date: day.date, seconds: keptSeconds, nextWeekSeconds: movedSeconds };
  if (movedSeconds === 0) {
    return [segment];
  }
  return [
    segment,
    { punch, date: day.nextWeek.date, seconds: movedSeconds, previousWeekSeconds: keptSeconds },
  ];
}

/** An open punch has no hours, but it ends the time spent punched out of the shift it starts in. */
function createSession(calendar, shiftIntervals, punch) {
  const startSecond = getUnixSecond(punch.inAt);
  if (!punch.outAt) {
    const shift = findIntervalAt(shiftIntervals, startSecond)?.shift;
    return { startSecond, endSecond: startSecond, shift, segments: [] };
  }

  // Device times can be in reverse order.
  const endSecond = Math.max(startSecond, getUnixSecond(punch.outAt));
  const interval = { startSecond, endSecond };
  const shift = findMaxBy(listOverlappingIntervals(shiftIntervals, interval), shiftInterval =>
    getOverlapSeconds(shiftInterval, interval),
  )?.shift;
  return { startSecond, endSecond, shift, segments: splitAtWeekEnd(calendar, punch, interval) };
}

function calculateBreak(shift, sessions) {
  const gaps = sessions
    .slice(1)
    .map((session, index) => session.startSecond - sessions[index].endSecond);
  const punchedOutSeconds = sumBy(gaps, gapSeconds => Math.max(0, gapSeconds));
  const segments = sessions.flatMap(session => session.segments);
  const sumDateSeconds = ({ date }) =>
    sumSeconds(segments.filter(segment => segment.date === date));

  return {
    shift,
    date: findMaxBy(segments, sumDateSeconds)?.date,
    punchedOutSeconds,
    seconds: Math.max(0, shift.breakMin * SECONDS_PER_MINUTE - punchedOutSeconds),
  };
}

/**
 * Applies the date and break rules to `punches`, and returns a function from a date to its
 * `{ segments, breaks, workedSeconds }`. Each of the sorted `shiftIntervals` holds its `shift`.
 */
export function calculateWorkedTime(calendar, shiftIntervals, punches) {
  const sessions = punches
    .map(punch => createSession(calendar, shiftIntervals, punch))
    .sort((first, second) => first.startSecond - second.startSecond);
  const sessionsByShift = groupBy(
    sessions.filter(session => session.shift?.breakMin > 0),
    session => session.shift,
  );

  const segmentsByDate = groupBy(
    sessions.flatMap(session => session.segments),
    segment => segment.date,
  );
  const breaksByDate = groupBy(
    [...sessionsByShift].map(([shift, shiftSessions]) => calculateBreak(shift, shiftSessions)),
    shiftBreak => shiftBreak.date,
  );

  return function getWorkedTime(date) {
    const segments = segmentsByDate.get(date) ?? [];
    const breaks = breaksByDate.get(date) ?? [];
    const workedSeconds = Math.max(0, sumSeconds(segments) - sumSeconds(breaks));
    return { segments, breaks, workedSeconds };
  };
}
