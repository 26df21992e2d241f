import { and, eq, gte, lte } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { holidays } from './tables.js';

function matchRange({ org }, { from, to }) {
  return and(
    eq(holidays.orgId, org.id),
    from ? gte(holidays.date, from) : undefined,
    to ? lte(holidays.date, to) : undefined,
  );
}

export function listHolidaysInRange(context, range) {
  return context.db
    .select()
    .from(holidays)
    .where(matchRange(context, range))
    .orderBy(holidays.date);
}

export function listHolidays(context, query) {
  return selectPage(context.db.select().from(holidays), {
    where: matchRange(context, query),
    sortKey: { date: holidays.date },
    page: query,
  });
}
