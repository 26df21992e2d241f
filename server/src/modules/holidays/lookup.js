import { and, eq, gte, lte } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { holidays } from './tables.js';

function matchRange({ org }, { from, to }) {
  return and(
    eq(holidays.orgId, org.id),
    from ? gte(holidays.date, from) : undefined,
    to ? lte(holidays.date, to) : undefined,
  );
}

const queryHolidays = definePreparedQuery('holidays', (context, range) =>
  context.db.select().from(holidays).where(matchRange(context, range)).orderBy(holidays.date),
);

export function listHolidaysInRange(context, { from, to }) {
  return queryHolidays(context, { from, to });
}

export function listHolidays(context, query) {
  return selectPage(context.db.select().from(holidays), {
    where: matchRange(context, query),
    sortKey: { date: holidays.date },
    page: query,
  });
}
