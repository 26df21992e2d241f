import { groupBy } from '@hourwell/domain/collections';
import { listRequestEntries } from '@hourwell/domain/leave/requestEntries';
import { insertRows } from '../../db/insertion.js';
import { attachChargedDates, buildRequestFilter } from '../leaveRequests/storage.js';
import { getToday } from '../orgs/calendar.js';
import { buildEntryRow, getAccountKey, matchAccounts } from './entries.js';
import { settleAccruals } from './settlement.js';
import { bookedDates, ledgerEntries } from './tables.js';

/**
 * Appends the entries of `kind` that make the ledgers agree with each request's `state` and `days`.
 * Call it after saving a change of the requests and their dates, under their members' locks.
 */
export async function postRequestEntries(context, requests, kind) {
  const memberIds = requests.map(request => request.memberId);
  await settleAccruals(context, memberIds);

  const date = getToday(context);
  const ledgerByKey = await getLedgerByKey(context, requests);
  const rows = [...groupBy(requests, getAccountKey)].flatMap(([key, accountRequests]) =>
    listRequestEntries(ledgerByKey.get(key) ?? [], accountRequests, { kind, date }).map(entry =>
      buildEntryRow(context, accountRequests[0], entry),
    ),
  );
  await insertRows(context, ledgerEntries, rows);
  await replaceBookedDates(context, requests);
}

async function getLedgerByKey(context, accounts) {
  const { memberId, leaveTypeId, leaveRequestId, kind, date } = ledgerEntries;
  const { accruedDays, usedDays, pendingDays } = ledgerEntries;
  const changeFields = { accruedDays, usedDays, pendingDays };
  const entries = await context.db
    .select({ memberId, leaveTypeId, leaveRequestId, kind, date, ...changeFields })
    .from(ledgerEntries)
    .where(matchAccounts(context, ledgerEntries, accounts));
  return groupBy(entries, getAccountKey);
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
