import { and, between, eq } from 'drizzle-orm';
import { holidays } from './tables.js';

export function listHolidaysInRange({ db, org }, { from, to }) {
  return db
    .select()
    .from(holidays)
    .where(and(eq(holidays.orgId, org.id), between(holidays.date, from, to)))
    .orderBy(holidays.date);
}
