import { groupBy } from '@hourwell/domain/collections';
import { listRequestEntries } from '@hourwell/domain/leave/requestEntries';
import { insertRows } from '../../db/insertion.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { attachChargedDates, buildRequestFilter } from '../leaveRequests/storage.js';
import { getToday } from '../orgs/calendar.js';
import { buildEntryRow, getAccountIds, getAccountKey, matchAccounts } from './entries.js';
import { settleAccruals } from './settlement.js';
import { bookedDates, ledgerEntries } from './tables.js';

const queryLedgers = definePreparedQuery('ledgers', (context, accountIds) => {
  const { memberId, leaveTypeId, leaveRequestId, kind, date } = ledgerEntries;
  const { accruedDays, usedDays, pendingDays } = ledgerEntries;
  const changeFields = { accruedDays, usedDays, pendingDays };
  return context.db
    .select({ memberId, leaveTypeId, leaveRequestId, kind, date, ...changeFields })
    .from(ledgerEntries)
    .where(matchAccounts(context, ledgerEntries, accountIds));
});

/**
 * Appends the entries of `kind` that make the ledgers agree with each request's `state` and `days`.
 * Call it after saving a change of the requests and their dates, under their members' locks.
 */
export async function postRequestEntries(context, requests, kind) {
  const memberIds = requests.map(request => request.memberId);
  await settleAccruals(context, memberIds);

  const date = getToday(context);
  const ledgerByKey = groupBy(await queryLedgers(context, getAccountIds(requests)), getAccountKey);
  const rows = [...groupBy(requests, getAccountKey)].flatMap(([key, accountRequests]) =>
    listRequestEntries(ledgerByKey.get(key) ?? [], accountRequests, { kind, date }).map(entry =>
      buildEntryRow(context, accountRequests[0], entry),
    ),
  );
  await insertRows(context, ledgerEntries, rows);
  await replaceBookedDates(context, requests);
}

async function replaceBookedDates(context, requests) {
  const approvedRequests = requests.filter(request => request.state === 'approved');
  const rows = (await attachChargedDates(context, approvedRequests)).flatMap(request => {
    const { id, orgId, memberId, leaveTypeId, chargedDates } = request;
    const key = { orgId, memberId, leaveTypeId, leaveRequestId: id };
    return chargedDates.map(chargedDate => ({ ...key, ...chargedDate }));
  });

  await context.db.delete(bookedDates).where(buildRequestFilter(context, bookedDates, requests));
  await insertRows(context, bookedDates, rows);
}
