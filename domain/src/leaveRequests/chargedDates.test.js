import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listDates } from '../time.js';
import { explainDates, listChargedDates, sumChargedDays } from './chargedDates.js';

const [MON, TUE, WED, THU, FRI, SAT, SUN] = listDates({ from: '2026-06-08', to: '2026-06-14' });
const WEEK = { startDate: MON, endDate: SUN };
const HOLIDAY = { date: WED, name: 'Founders’ Day' };

function buildCalendar({ workingWeekdays = [1, 2, 3, 4, 5], ...fields } = {}) {
  const weekdayPeriods = [{ from: MON, workingWeekdays }];
  return { weekStart: 1, holidays: [], shiftDates: [], weekdayPeriods, ...fields };
}

for (const [name, request, calendarFields, expectedDays] of [
  ['Monday to Sunday', WEEK, {}, 5],
  ['a week with a holiday on Wednesday', WEEK, { holidays: [HOLIDAY] }, 4],
  ['a week of working Monday, Tuesday and Thursday', WEEK, { workingWeekdays: [1, 2, 4] }, 3],
  [
    'Friday to Sunday with shifts from Tuesday to Saturday',
    { startDate: FRI, endDate: SUN },
    { shiftDates: [TUE, WED, THU, FRI, SAT] },
    2,
  ],
  ['a week with shifts from Thursday to Sunday', WEEK, { shiftDates: [THU, FRI, SAT, SUN] }, 5],
  ['Monday to Wednesday with a half day', { startDate: MON, endDate: WED, halfDay: true }, {}, 2.5],
  ['a week with a shift on its holiday', WEEK, { holidays: [HOLIDAY], shiftDates: [WED] }, 5],
  ['a week with six shifts', WEEK, { shiftDates: [TUE, WED, THU, FRI, SAT, SUN] }, 6],
  [
    'a Monday off in a fully scheduled week',
    { startDate: MON, endDate: MON },
    { shiftDates: [TUE, WED, THU, FRI, SAT] },
    0,
  ],
  [
    'a scheduled week and the Monday after it',
    { startDate: MON, endDate: '2026-06-15' },
    { shiftDates: [TUE, WED, THU, FRI, SAT] },
    6,
  ],
  ['Monday to a Sunday shift that starts a new week', WEEK, { weekStart: 0, shiftDates: [SUN] }, 6],
]) {
  it(`charges ${expectedDays} days for ${name}`, () => {
    const chargedDates = listChargedDates(request, buildCalendar(calendarFields));

    assert.equal(sumChargedDays(chargedDates), expectedDays);
  });
}

it('charges the half day on the last working day, not on the last date', () => {
  const request = { startDate: THU, endDate: SUN, halfDay: true };

  assert.deepEqual(listChargedDates(request, buildCalendar()), [
    { date: THU, days: 1 },
    { date: FRI, days: 0.5 },
  ]);
});

it('explains each date as counted, a day off or a named holiday', () => {
  const dates = explainDates({ startDate: MON, endDate: WED }, [{ date: MON, days: 1 }], [HOLIDAY]);

  assert.deepEqual(dates, [
    { date: MON, days: 1, status: 'counted', holidayName: null },
    { date: TUE, days: 0, status: 'day_off', holidayName: null },
    { date: WED, days: 0, status: 'holiday', holidayName: 'Founders’ Day' },
  ]);
});
