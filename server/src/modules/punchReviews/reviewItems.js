// Loads the records of the review list, each with the `hoursEffect` of accepting it.
import { groupBy } from '@hourwell/domain/collections';
import { suggestConflictChange } from '@hourwell/domain/punches/conflictSuggestion';
import { LONG_SESSION_MS, getProposedTimes, hasTapFlag } from '@hourwell/domain/punches/flags';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, between, eq, ne, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { pendingConflictFilter, selectConflicts } from '../punches/conflicts.js';
import { loadHoursEffects } from '../punches/hoursEffects.js';
import { serializePunch } from '../punches/lookup.js';
import { punches, taps } from '../punches/tables.js';

export async function addDeviceTimeEffects(context, punchRows) {
  const changes = punchRows.filter(hasTapFlag).map(punch => ({
    id: punch.id,
    memberId: punch.memberId,
    punch,
    times: getProposedTimes(punch),
  }));
  const getHoursEffect = await loadHoursEffects(context, changes);

  return punchRows.map(punch => ({
    ...serializePunch(context, punch),
    hoursEffect: getHoursEffect(punch.id),
  }));
}

function listNearbyPunches({ db, org }, conflicts) {
  const conflictFilters = conflicts.map(({ memberId, deviceTime }) =>
    and(
      eq(punches.memberId, memberId),
      between(
        punches.inAt,
        addMilliseconds(deviceTime, -LONG_SESSION_MS),
        addMilliseconds(deviceTime, LONG_SESSION_MS),
      ),
    ),
  );
  return db
    .select()
    .from(punches)
    .where(and(eq(punches.orgId, org.id), ne(punches.status, 'voided'), or(...conflictFilters)))
    .orderBy(punches.inAt, punches.id);
}

/** `entries` holds the `{ id, memberId }` of pending conflicts. Each result has a `suggestion`. */
export async function loadReviewConflicts(context, entries) {
  const memberIds = entries.map(entry => entry.memberId);
  const conflictIds = new Set(entries.map(entry => entry.id));
  // The other tap of a session can be on another page.
  const pendingConflicts = await selectConflicts(context)
    .where(
      and(
        eq(taps.orgId, context.org.id),
        pendingConflictFilter,
        matchAny(taps.memberId, memberIds),
      ),
    )
    .orderBy(taps.deviceTime);
  const conflicts = pendingConflicts.filter(conflict => conflictIds.has(conflict.id));
  if (conflicts.length === 0) {
    return [];
  }

  const conflictsByMember = groupBy(pendingConflicts, conflict => conflict.memberId);
  const punchesByMember = groupBy(
    await listNearbyPunches(context, conflicts),
    punch => punch.memberId,
  );
  const changes = conflicts.map(conflict => {
    const { id, memberId } = conflict;
    const records = {
      conflicts: conflictsByMember.get(memberId),
      punches: punchesByMember.get(memberId) ?? [],
    };
    const times = suggestConflictChange(conflict, records);
    return {
      id,
      memberId,
      punch: records.punches.find(punch => punch.id === times.punchId),
      times,
    };
  });
  const getHoursEffect = await loadHoursEffects(
    context,
    changes.filter(({ times }) => times.inAt),
  );

  return conflicts.map((conflict, index) => ({
    ...conflict,
    suggestion: changes[index].times,
    hoursEffect: getHoursEffect(conflict.id),
  }));
}
