import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { sumBy } from '../collections.js';
import { SECONDS_PER_HOUR, SECOND_MS, addDaysToDate } from '../time.js';
import { listArithmeticTerms } from './arithmetic.js';
import { convertToHours } from './dailyHours.js';
import {
  NEXT_MONDAY,
  SUNDAY,
  SUNDAY_NIGHT,
  TIMEZONE,
  buildClockChangeNight,
  buildShift,
  calculateDays,
  getInstant,
} from './testing/fixtures.js';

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
