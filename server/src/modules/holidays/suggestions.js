// The lists come from the date-holidays package, whose data is licensed under CC BY-SA 4.0.
import { DAY_MS, addDaysToDate } from '@hourwell/domain/time';
import { createInvalidInputError } from '../../errors.js';
import { assertPermission } from '../members/access.js';
import { listHolidaysInRange } from './lookup.js';

const LANGUAGE = 'en';

/** The package holds every country's rules, so it is loaded when an admin first asks for it. */
async function createCalendar(context) {
  assertPermission(context, 'org.manage');
  const { default: Holidays } = await import('date-holidays');
  return new Holidays();
}

function listAreas(nameByCode = {}) {
  return Object.entries(nameByCode)
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => first.name.localeCompare(second.name, LANGUAGE));
}

function assertAreaListed(areas, field, code) {
  if (!areas.some(area => area.code === code)) {
    throw createInvalidInputError([{ field, message: `No holiday list exists for "${code}"` }]);
  }
}

export async function listCountries(context) {
  return listAreas((await createCalendar(context)).getCountries(LANGUAGE));
}

export async function listRegions(context, { country }) {
  assertAreaListed(await listCountries(context), 'country', country);
  return listAreas((await createCalendar(context)).getStates(country, LANGUAGE));
}

/** Returns one `{ date, name }` for each whole day of `holiday`. An afternoon off has none. */
function listHolidayDates({ date, start, end, name }) {
  return Array.from({ length: Math.floor((end - start) / DAY_MS) }, (_, index) => ({
    date: addDaysToDate(date.slice(0, 10), index),
    name,
  }));
}

/** Returns the public holidays of a country or of one of its regions, one for each date. */
export async function listHolidaySuggestions(context, { country, region, year }) {
  const regions = await listRegions(context, { country });
  if (region) {
    assertAreaListed(regions, 'region', region);
  }

  const calendar = await createCalendar(context);
  // In UTC every day has 24 hours, so a holiday's length gives its number of dates.
  calendar.init({ country, state: region }, { types: ['public'], timezone: 'UTC' });
  const dates = calendar.getHolidays(year, LANGUAGE).flatMap(listHolidayDates);
  const holidayByDate = new Map(dates.map(holiday => [holiday.date, holiday]));

  // A holiday of several days can run into the next year.
  const range = { from: `${year}-01-01`, to: `${year + 1}-01-31` };
  const addedDates = (await listHolidaysInRange(context, range)).map(holiday => holiday.date);
  return [...holidayByDate.keys()]
    .sort()
    .map(date => ({ ...holidayByDate.get(date), isAdded: addedDates.includes(date) }));
}
