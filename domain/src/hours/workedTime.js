import { sumBy } from '../collections.js';
import {
  findIntervalAt,
  getOverlapSeconds,
  getUnixSecond,
  listOverlappingIntervals,
} from './intervals.js';

const SECONDS_PER_MINUTE = 60;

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
  const segment = {
    punch,
    dayIndex: day.index,
    seconds: keptSeconds,
    nextWeekSeconds: movedSeconds,
  };
  if (movedSeconds === 0) {
    return [segment];
  }
  return [
    segment,
    {
      punch,
      dayIndex: day.nextWeek.index,
      seconds: movedSeconds,
      previousWeekSeconds: keptSeconds,
    },
  ];
}

/** An open punch has no hours, but it ends the time spent punched out of the shift it starts in. */
function createSession(calendar, shiftIntervals, punch) {
  const startSecond = getUnixSecond(punch.inAt);
  if (!punch.outAt) {
    const shiftIndex = findIntervalAt(shiftIntervals, startSecond)?.index;
    return { startSecond, endSecond: startSecond, shiftIndex, segments: [] };
  }

  // Device times can be in reverse order.
  const endSecond = Math.max(startSecond, getUnixSecond(punch.outAt));
  const interval = { startSecond, endSecond };
  const shiftIndex = findMaxBy(listOverlappingIntervals(shiftIntervals, interval), shiftInterval =>
    getOverlapSeconds(shiftInterval, interval),
  )?.index;
  return {
    startSecond,
    endSecond,
    shiftIndex,
    segments: splitAtWeekEnd(calendar, punch, interval),
  };
}

/** Taps that sync together give punches that start in the same second. */
function compareSessions(first, second) {
  return first.startSecond - second.startSecond || first.endSecond - second.endSecond;
}

/** Returns `{ segments, punchedOutSeconds }` at the index of each shift that has a session. */
function mergeSessionsByShift(sortedSessions) {
  const attendances = [];
  for (const { shiftIndex, startSecond, endSecond, segments } of sortedSessions) {
    const attendance = attendances[shiftIndex];
    if (attendance) {
      attendance.segments = [...attendance.segments, ...segments];
      attendance.punchedOutSeconds += Math.max(0, startSecond - attendance.endSecond);
      attendance.endSecond = endSecond;
    } else if (shiftIndex !== undefined) {
      attendances[shiftIndex] = { segments, punchedOutSeconds: 0, endSecond };
    }
  }
  return attendances;
}

function calculateBreak(shift, { segments, punchedOutSeconds }) {
  const sumDaySeconds = ({ dayIndex }) =>
    sumBy(segments, segment => (segment.dayIndex === dayIndex ? segment.seconds : 0));

  return {
    shift,
    dayIndex: findMaxBy(segments, sumDaySeconds)?.dayIndex,
    punchedOutSeconds,
    seconds: Math.max(0, shift.breakMin * SECONDS_PER_MINUTE - punchedOutSeconds),
  };
}

/** The part of a punch that moves out of the calendar's last week has no day. */
function addSegment(days, segment) {
  const day = days[segment.dayIndex];
  if (day) {
    day.segments.push(segment);
    day.workedSeconds += segment.seconds;
  }
}

/** The break of a shift whose only punch is open has no day. */
function deductBreak(days, shiftBreak) {
  const day = days[shiftBreak.dayIndex];
  if (day && shiftBreak.shift.breakMin > 0) {
    day.breaks.push(shiftBreak);
    day.workedSeconds = Math.max(0, day.workedSeconds - shiftBreak.seconds);
  }
}

/**
 * Applies the date and break rules to `punches`, and returns `{ segments, breaks, workedSeconds }`
 * for each day of `calendar`. Each of the sorted `shiftIntervals` holds its `index` and `shift`.
 */
export function calculateWorkedTime(calendar, shiftIntervals, punches) {
  const days = calendar.map(() => ({ segments: [], breaks: [], workedSeconds: 0 }));
  const sessions = punches
    .map(punch => createSession(calendar, shiftIntervals, punch))
    .sort(compareSessions);

  for (const { segments } of sessions) {
    segments.forEach(segment => addSegment(days, segment));
  }
  mergeSessionsByShift(sessions).forEach((attendance, shiftIndex) =>
    deductBreak(days, calculateBreak(shiftIntervals[shiftIndex].shift, attendance)),
  );
  return days;
}
