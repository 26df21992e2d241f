import { sumBy } from '@hourwell/domain/collections';
import { getWeekRangeByKey } from '@hourwell/domain/time';
import { and, eq } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { listScheduledMemberIds, writeShiftsInBatches } from './batches.js';
import { buildShiftRangeFilter } from './lookup.js';
import { notifyWeekPublished } from './notifications.js';
import { shifts } from './tables.js';

export async function publishWeek(context, weekKey, { teamId } = {}) {
  const week = getWeekRangeByKey(weekKey, context.org.weekStart);
  const shiftFilter = and(buildShiftRangeFilter(context, week), eq(shifts.state, 'draft'));
  const memberIds = await listScheduledMemberIds(context, { teamId, shiftFilter });

  const results = await writeShiftsInBatches(context, memberIds, async (txContext, members) => {
    const batchIds = members.map(member => member.id);
    const publishedShifts = await txContext.db
      .update(shifts)
      .set({ state: 'published' })
      .where(and(shiftFilter, matchAny(shifts.memberId, batchIds)))
      .returning();
    await notifyWeekPublished(txContext, week, publishedShifts);
    return { publishedCount: publishedShifts.length };
  });
  return { publishedCount: sumBy(results, result => result.publishedCount) };
}
