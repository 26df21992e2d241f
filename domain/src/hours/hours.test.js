import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { sumBy } from '../collections.js';
import { SECONDS_PER_HOUR, SECOND_MS, addDaysToDate, getInstantInZone } from '../time.js';
import { listArithmeticTerms } from './arithmetic.js';
import { createCalendar } from './calendar.js';
import { calculateDailyHours, convertToHours, sumDailyHours } from './dailyHours.js';
import { calculateProjection } from './projection.js';

const TIMEZONE = 'America/New_York';
const MONDAY = '2026-06-01';
const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY, NEXT_MONDAY] = Array.from(
  { length: 7 },
  (_, index) => addDaysToDate(MONDAY, index + 1),
);
const WEEKDAYS = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY];

const getInstant = (date, time) => getInstantInZone(date, time, TIMEZONE);

/** An `outTime` before `inTime` is on the next date. Without `outTime`, the punch is open. */
function buildPunch(date, inTime, outTime) {
  const outDate = outTime < inTime ? addDaysToDate(date, 1) : date;
  return { inAt: getInstant(date, inTime), outAt: outTime ? getInstant(outDate, outTime) : null };
}

function buildShift(date, startTime, endTime, breakMin = 30) {
  const { inAt, outAt } = buildPunch(date, startTime, endTime);
  return { start: inAt, end: outAt, breakMin };
}

function buildParameters({
  punches = [],
  shifts = [],
  leaveDates = [],
  from = MONDAY,
  to = addDaysToDate(from, 13),
  weekStart = 1,
  overtimeWeeklyHours = 40,
  now = new Date('2027-01-01'),
}) {
  const calendar = createCalendar({ from, to }, { timezone: TIMEZONE, weekStart });
  return [
    { punches, shifts, leaveDates },
    { calendar, overtimeWeeklyHours, now },
  ];
}

const calculateDays = input => calculateDailyHours(...buildParameters(input));

/** Returns `field` in hours for each date on which it is not zero. */
function getHoursByDate(input, field = 'workedSeconds') {
  const days = calculateDays(input).filter(day => day[field] !== 0);
  return Object.fromEntries(days.map(day => [day.date, convertToHours(day[field])]));
}

const DAY_SHIFT = buildShift(MONDAY, '09:00', '17:00');
const SUNDAY_NIGHT = {
  shifts: [buildShift(SUNDAY, '22:00', '06:00')],
  punches: [buildPunch(SUNDAY, '22:00', '06:00')],
};

function buildClockChangeNight(date) {
  return {
    from: date,
    shifts: [buildShift(date, '23:00', '07:30')],
    punches: [buildPunch(date, '23:00', '07:30')],
  };
}

describe('worked hours', () => {
  const cases = [
    {
      name: 'counts 09:00–17:00 without a shift as 8.0 h',
      punches: [buildPunch(MONDAY, '09:00', '17:00')],
      expected: { [MONDAY]: 8 },
    },
    {
      name: 'sums three punches of 20 min to exactly 1.0 h',
      punches: ['09', '10', '11'].map(hour => buildPunch(MONDAY, `${hour}:00`, `${hour}:20`)),
      expected: { [MONDAY]: 1 },
    },
    {
      name: 'counts a night on the date it starts',
      punches: [buildPunch(TUESDAY, '22:00', '06:00')],
      expected: { [TUESDAY]: 8 },
    },
    {
      name: 'moves the part past the end of the week to the next week',
      punches: SUNDAY_NIGHT.punches,
      expected: { [SUNDAY]: 2, [NEXT_MONDAY]: 6 },
    },
    {
      name: 'ends the week on Saturday when weekStart is 0',
      weekStart: 0,
      punches: [buildPunch(SATURDAY, '22:00', '06:00'), buildPunch(SUNDAY, '22:00', '06:00')],
      expected: { [SATURDAY]: 2, [SUNDAY]: 14 },
    },
    {
      name: 'counts 7.0 h on the night when the clocks go forward',
      ...buildClockChangeNight('2026-03-07'),
      expected: { '2026-03-07': 7 },
    },
    {
      name: 'counts 9.0 h on the night when the clocks go back',
      ...buildClockChangeNight('2026-10-31'),
      expected: { '2026-10-31': 9 },
    },
    {
      name: 'adds no hours for an open punch',
      shifts: [DAY_SHIFT],
      punches: [buildPunch(MONDAY, '09:00')],
      expected: {},
    },
  ];

  for (const { name, expected, ...input } of cases) {
    it(name, () => assert.deepEqual(getHoursByDate(input), expected));
  }
});

describe('the 30 min break of a 09:00–17:00 shift', () => {
  const cases = [
    ['is deducted from one punch', ['09:00-17:00'], 7.5],
    ['is covered by 30 min punched out', ['09:00-12:00', '12:30-17:00'], 7.5],
    ['is reduced by 10 min punched out', ['09:00-12:00', '12:10-17:00'], 7.5],
    ['gives nothing back after 60 min punched out', ['09:00-12:00', '13:00-17:00'], 7],
    ['is deducted once from adjacent punches', ['09:00-12:00', '12:00-17:00'], 7.5],
    ['is covered by the time before an open punch', ['09:00-12:00', '12:30'], 3],
    ['is not reduced by a punch outside the shift', ['09:00-17:00', '19:00-20:00'], 8.5],
    ['is not deducted from a punch that only touches the shift', ['17:00-19:00'], 2],
    ['never takes the day below zero', ['09:00-09:10'], 0],
  ];

  for (const [name, timeRanges, expectedHours] of cases) {
    it(name, () => {
      const punches = timeRanges.map(times => buildPunch(MONDAY, ...times.split('-')));

      const days = calculateDays({ shifts: [DAY_SHIFT], punches });

      assert.equal(sumDailyHours(days).totalHours, expectedHours);
    });
  }
});

describe('shift matching', () => {
  it('deducts only the break of the shift that a punch overlaps most', () => {
    const shifts = [
      buildShift(MONDAY, '06:00', '10:00', 15),
      buildShift(MONDAY, '10:00', '18:00', 60),
    ];
    const punches = [buildPunch(MONDAY, '09:00', '17:00')];

    assert.deepEqual(getHoursByDate({ shifts, punches }), { [MONDAY]: 7 });
  });

  it("deducts the break from the date with most of the shift's hours", () => {
    const shifts = [buildShift(TUESDAY, '22:00', '06:00')];
    const punches = [
      buildPunch(TUESDAY, '22:00', '01:00'),
      buildPunch(WEDNESDAY, '01:15', '06:00'),
    ];

    assert.deepEqual(getHoursByDate({ shifts, punches }), { [TUESDAY]: 3, [WEDNESDAY]: 4.5 });
  });

  it('deducts the break in the next week when most of the hours move there', () => {
    assert.deepEqual(getHoursByDate(SUNDAY_NIGHT), { [SUNDAY]: 2, [NEXT_MONDAY]: 5.5 });
  });

  it('schedules the hours that working the shift exactly would give', () => {
    const scheduledHours = getHoursByDate({ shifts: SUNDAY_NIGHT.shifts }, 'scheduledSeconds');

    assert.deepEqual(scheduledHours, { [SUNDAY]: 2, [NEXT_MONDAY]: 5.5 });
  });
});

describe('overtime', () => {
  const buildTenHourPunch = date => buildPunch(date, '08:00', '18:00');
  const thirtyHours = [MONDAY, TUESDAY, WEDNESDAY].map(buildTenHourPunch);

  it('is 10.0 h for 30 h in one week and 50 h in the next', () => {
    const fiftyHours = WEEKDAYS.map(date => buildTenHourPunch(addDaysToDate(date, 7)));

    const days = calculateDays({ punches: [...thirtyHours, ...fiftyHours] });

    assert.equal(sumDailyHours(days).overtimeHours, 10);
  });

  it('falls on the dates on which the running total is above the threshold', () => {
    const input = { punches: thirtyHours, overtimeWeeklyHours: 17.5 };

    assert.deepEqual(getHoursByDate(input, 'overtimeSeconds'), { [TUESDAY]: 2.5, [WEDNESDAY]: 10 });
  });

  it('belongs to the second of two ranges that cut a week into 30 h and 16 h', () => {
    const sixteenHours = [THURSDAY, FRIDAY].map(date => buildPunch(date, '09:00', '17:00'));
    const punches = [...thirtyHours, ...sixteenHours];

    const first = sumDailyHours(calculateDays({ punches, from: MONDAY, to: WEDNESDAY }));
    const second = sumDailyHours(calculateDays({ punches, from: THURSDAY, to: SUNDAY }));

    assert.deepEqual([first.totalHours, first.overtimeHours], [30, 0]);
    assert.deepEqual([second.totalHours, second.overtimeHours], [16, 6]);
  });
});

describe('hours awaiting approval', () => {
  function buildOfflinePunch(inTime, outTime) {
    return {
      ...buildPunch(TUESDAY, '08:00', '08:00'),
      deviceInAt: getInstant(MONDAY, inTime),
      deviceOutAt: getInstant(MONDAY, outTime),
      inFlag: 'late_sync',
      outFlag: 'late_sync',
    };
  }
  const lateSyncedIn = { deviceInAt: getInstant(MONDAY, '09:00'), inFlag: 'late_sync' };

  const cases = [
    {
      name: 'puts a day synced the next morning on the date worked',
      punches: [buildOfflinePunch('09:00', '17:00')],
      expected: { worked: {}, unreviewed: { [MONDAY]: 7.5 } },
    },
    {
      name: 'counts a punch with one flagged end as recorded',
      punches: [{ ...buildPunch(MONDAY, '11:00', '17:00'), ...lateSyncedIn }],
      expected: { worked: { [MONDAY]: 5.5 }, unreviewed: { [MONDAY]: 7.5 } },
    },
    {
      name: "leaves out the date's unflagged punches",
      punches: [buildPunch(MONDAY, '06:00', '08:00'), buildOfflinePunch('09:00', '17:00')],
      expected: { worked: { [MONDAY]: 2 }, unreviewed: { [MONDAY]: 7.5 } },
    },
    {
      name: 'has none for an open punch',
      punches: [{ ...buildPunch(MONDAY, '11:00'), ...lateSyncedIn }],
      expected: { worked: {}, unreviewed: {} },
    },
    {
      name: 'has none when the device times are in reverse order',
      punches: [buildOfflinePunch('17:00', '09:00')],
      expected: { worked: {}, unreviewed: {} },
    },
  ];

  for (const { name, punches, expected } of cases) {
    it(name, () => {
      const worked = getHoursByDate({ shifts: [DAY_SHIFT], punches });
      const unreviewed = getHoursByDate({ shifts: [DAY_SHIFT], punches }, 'unreviewedSeconds');

      assert.deepEqual({ worked, unreviewed }, expected);
    });
  }
});

describe('a shift', () => {
  const cases = [
    ['is missed when it ended with no punch', {}, true],
    [
      'is missed despite a punch outside it',
      { punches: [buildPunch(MONDAY, '18:00', '19:00')] },
      true,
    ],
    [
      'is missed despite a punch left open days before',
      { punches: [buildPunch('2026-05-29', '09:00')] },
      true,
    ],
    ['is not missed before it ends', { now: getInstant(MONDAY, '16:59') }, false],
    [
      'is not missed with a short punch',
      { punches: [buildPunch(MONDAY, '09:00', '09:01')] },
      false,
    ],
    ['is not missed with an open punch', { punches: [buildPunch(MONDAY, '08:55')] }, false],
    ['is not missed with approved leave', { leaveDates: [{ date: MONDAY, days: 1 }] }, false],
  ];

  for (const [name, input, isMissed] of cases) {
    it(name, () => {
      const [monday] = calculateDays({ shifts: [DAY_SHIFT], ...input });

      assert.deepEqual(monday.missedShifts, isMissed ? [DAY_SHIFT] : []);
    });
  }
});

describe('the projection of five 9.5 h shifts, on Tuesday at noon', () => {
  const shifts = WEEKDAYS.map(date => buildShift(date, '08:00', '18:00'));
  const punches = [buildPunch(MONDAY, '08:00', '19:00'), buildPunch(TUESDAY, '08:00')];
  const halfDay = { date: FRIDAY, days: 0.5, halfDayPart: 'pm' };

  const cases = [
    ['adds the open punch and the remaining shifts', { punches }, 48.5, 8.5],
    ['leaves out the time that was missed', {}, 34, 0],
    ['leaves out a day of leave', { punches, leaveDates: [{ date: FRIDAY, days: 1 }] }, 39, 0],
    ['leaves out half of a shift for a half day', { punches, leaveDates: [halfDay] }, 43.5, 3.5],
  ];

  for (const [name, input, projectedHours, projectedOvertimeHours] of cases) {
    it(name, () => {
      const parameters = buildParameters({ shifts, now: getInstant(TUESDAY, '12:00'), ...input });

      const projection = calculateProjection(...parameters);

      assert.deepEqual(projection, { projectedHours, projectedOvertimeHours });
    });
  }
});

describe("a day's arithmetic", () => {
  const cases = [
    [
      'names a clock change',
      buildClockChangeNight('2026-03-07'),
      { punched: 8.5, clock_change: -1, break: -0.5 },
    ],
    [
      'names the part moved to the next week',
      { ...SUNDAY_NIGHT, from: SUNDAY },
      { punched: 8, next_week: -6 },
    ],
    [
      'names the part kept in the previous week',
      { ...SUNDAY_NIGHT, from: NEXT_MONDAY },
      { punched: 8, previous_week: -2, break: -0.5 },
    ],
  ];

  for (const [name, input, expected] of cases) {
    it(name, () => {
      const terms = listArithmeticTerms(calculateDays(input)[0], TIMEZONE);

      const entries = terms.map(term => [term.kind, convertToHours(term.seconds)]);
      assert.deepEqual(Object.fromEntries(entries), expected);
    });
  }
});

describe('any sequence of punches around a clock change', () => {
  const from = '2026-03-05';
  const secondsArbitrary = fc.integer({ min: 0, max: 15 * SECONDS_PER_HOUR });
  const punchesArbitrary = fc
    .array(fc.tuple(secondsArbitrary, secondsArbitrary), { minLength: 6, maxLength: 10 })
    .map(durations => {
      let instantMs = getInstant(from, '12:00').getTime();
      const advanceInstant = seconds => new Date((instantMs += seconds * SECOND_MS));
      return durations.map(([gapSeconds, lengthSeconds]) => ({
        inAt: advanceInstant(gapSeconds),
        outAt: advanceInstant(lengthSeconds),
      }));
    });
  const assertProperty = check => fc.assert(fc.property(punchesArbitrary, check), { seed: 1 });

  it('counts each elapsed second once', () => {
    assertProperty(punches => {
      const workedSeconds = sumBy(calculateDays({ from, punches }), day => day.workedSeconds);

      assert.equal(workedSeconds, sumBy(punches, punch => punch.outAt - punch.inAt) / SECOND_MS);
    });
  });

  it("has arithmetic that sums to each day's hours", () => {
    const shifts = Array.from({ length: 14 }, (_, index) =>
      buildShift(addDaysToDate(from, index), '22:00', '06:00', 120),
    );

    assertProperty(punches => {
      for (const day of calculateDays({ from, shifts, punches })) {
        const termSeconds = sumBy(listArithmeticTerms(day, TIMEZONE), term => term.seconds);
        assert.equal(termSeconds, day.workedSeconds);
      }
    });
  });
});
