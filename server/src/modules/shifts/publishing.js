import { getWeekRangeByKey } from '@hourwell/domain/time';
import { and, eq } from 'drizzle-orm';
import { publishOrgChange } from '../../realtime/events.js';
import { assertPermission, buildScopeFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { buildShiftRangeFilter } from './lookup.js';
import { shifts } from './tables.js';

export async function publishWeek(context, weekKey) {
  assertPermission(context, 'team.manage');

  const { rowCount } = await context.db
    .update(shifts)
    .set({ state: 'published' })
    .from(members)
    .where(
      and(
        eq(members.id, shifts.memberId),
        buildScopeFilter(context, 'team.manage'),
        buildShiftRangeFilter(context, getWeekRangeByKey(weekKey, context.org.weekStart)),
        eq(shifts.state, 'draft'),
      ),
    );
  publishOrgChange(context, ['shifts']);
  return { publishedCount: rowCount };
}
