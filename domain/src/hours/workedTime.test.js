import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sumDailyHours } from './dailyHours.js';
import {
  DAY_SHIFT,
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  SUNDAY,
  SUNDAY_NIGHT,
  TUESDAY,
  WEDNESDAY,
  buildClockChangeNight,
  buildPunch,
  buildShift,
  calculateDays,
  getHoursByDate,
} from './testing/fixtures.js';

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
      name: 'deducts the break when a punch of no length starts with a longer one',
      shifts: [DAY_SHIFT],
      punches: [
        buildPunch(MONDAY, '11:00', '12:00'),
        buildPunch(MONDAY, '11:00', '11:00'),
        buildPunch(MONDAY, '12:10', '17:00'),
      ],
      expected: { [MONDAY]: 5.5 },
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
