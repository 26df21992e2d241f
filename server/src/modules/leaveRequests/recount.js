import { isDeepStrictEqual } from 'node:util';
import { splitIntoBatches } from '@hourwell/domain/collections';
import { listChargedDates, sumChargedDays } from '@hourwell/domain/leaveRequests/chargedDates';
import { and, gte, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { publishMembersChange } from '../../realtime/events.js';
import { lockMembers } from '../members/lookup.js';
import { getToday } from '../orgs/calendar.js';
import { notifyRecounts } from './notifications.js';
import { LEAVE_TOPICS } from './realtime.js';
import {
  attachCalendars,
  attachChargedDates,
  buildActiveFilter,
  listActiveRequests,
  saveChargedDates,
  saveRequestDays,
  saveWorkPatterns,
} from './storage.js';
import { leaveRequests } from './tables.js';
import { recordLeaveEvents } from './timeline.js';

const BATCH_REQUEST_COUNT = 200;

/**
 * Recounts pending and approved requests. Call it in the transaction that added or removed the
 * holidays on `dates`, or that changed the `workingWeekdays` of `memberIds`, after that write.
 */
export function recountLeaveRequests(context, { dates, memberIds }) {
  return dates ? recountForHolidays(context, dates) : recountForWeekdays(context, memberIds);
}

async function recountForHolidays(context, dates) {
  const { requests, members } = await lockActiveRequests(
    context,
    sql`exists (
      select from unnest(${sql.param(dates)}::date[]) changed_date
      where changed_date between ${leaveRequests.startDate} and ${leaveRequests.endDate}
    )`,
  );

  for await (const batch of loadRequestBatches(context, requests)) {
    await saveRecounts(context, batch, 'The holidays changed');
  }
  publishMembersChange(context, members, LEAVE_TOPICS);
}

async function recountForWeekdays(context, memberIds) {
  const today = getToday(context);
  const { requests, members } = await lockActiveRequests(
    context,
    and(matchAny(leaveRequests.memberId, memberIds), gte(leaveRequests.endDate, today)),
  );
  const weekdaysByMemberId = new Map(members.map(member => [member.id, member.workingWeekdays]));

  for await (const batch of loadRequestBatches(context, requests)) {
    for (const { memberId, calendar } of batch) {
      // The period starts today, so the dates already taken keep their count.
      const workingWeekdays = weekdaysByMemberId.get(memberId);
      calendar.weekdayPeriods.push({ from: today, workingWeekdays });
    }
    await saveWorkPatterns(context, batch);
    await saveRecounts(context, batch, 'Your working days changed');
  }
  publishMembersChange(context, members, LEAVE_TOPICS);
}

/** Locks the members who have a request that matches `filter`, then reads those requests. */
async function lockActiveRequests(context, filter) {
  const rows = await context.db
    .selectDistinct({ memberId: leaveRequests.memberId })
    .from(leaveRequests)
    .where(and(buildActiveFilter(context), filter));
  const memberIds = rows.map(row => row.memberId);

  const members = await lockMembers(context, memberIds);
  const lockedFilter = and(filter, matchAny(leaveRequests.memberId, memberIds));
  return { members, requests: await listActiveRequests(context, lockedFilter) };
}

async function* loadRequestBatches(context, requests) {
  for (const batch of splitIntoBatches(requests, BATCH_REQUEST_COUNT)) {
    yield attachCalendars(context, await attachChargedDates(context, batch));
  }
}

function listChangedRequests(requests) {
  return requests.flatMap(request => {
    const chargedDates = listChargedDates(request, request.calendar);
    const days = sumChargedDays(chargedDates);
    return isDeepStrictEqual(chargedDates, request.chargedDates)
      ? []
      : [{ ...request, chargedDates, days, previousDays: request.days }];
  });
}

async function saveRecounts(context, requests, cause) {
  const changedRequests = listChangedRequests(requests);
  if (changedRequests.length === 0) {
    return;
  }

  await saveChargedDates(context, changedRequests);
  await saveRequestDays(context, changedRequests);
  await recordLeaveEvents(context, changedRequests, { kind: 'recounted' });
  await notifyRecounts(context, changedRequests, cause);
}
