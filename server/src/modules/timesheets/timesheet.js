import { calculateDailyTotals } from '@hourwell/domain/hours/dailyTotals';
import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, gte, inArray, lt } from 'drizzle-orm';
import { getPermittedMember } from '../members/access.js';
import { punches } from '../punches/tables.js';

export async function getTimesheet(context, memberId, range) {
  const { db, org } = context;
  await getPermittedMember(context, 'records.read', memberId);

  const { start, end } = getInstantRange(range, org.timezone);
  const closedPunches = await db
    .select()
    .from(punches)
    .where(
      and(
        eq(punches.orgId, org.id),
        eq(punches.memberId, memberId),
        inArray(punches.status, ['closed', 'corrected']),
        gte(punches.inAt, start),
        lt(punches.inAt, end),
      ),
    );

  const dailyTotals = calculateDailyTotals(closedPunches, range, org.timezone);
  return { dailyTotals, totalHours: dailyTotals.reduce((sum, day) => sum + day.hours, 0) };
}
