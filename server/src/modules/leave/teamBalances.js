import { groupBy } from '@hourwell/domain/collections';
import { and, eq, gte, ne, sql } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { getToday } from '../orgs/calendar.js';
import { accountTerms, selectAccountRows } from './accounts.js';
import { listMemberBalances } from './balances.js';
import { matchAccount } from './entries.js';
import { settleMatchingAccounts } from './settlement.js';
import { bookedDates, leaveTypes, ledgerEntries } from './tables.js';
import { getLeaveType } from './types.js';

const NAME_KEY = { fullName: members.fullName, memberId: members.id };
const MEMBER_FIELDS = { ...NAME_KEY, jobTitle: members.jobTitle };

// Correlates a subquery with the row of `selectAccountRows` that it is part of.
const OUTER_ACCOUNT = { memberId: members.id, leaveTypeId: leaveTypes.id };

function buildAccountSum(context, table, expression, filter) {
  const where = and(matchAccount(context, table, OUTER_ACCOUNT), filter);
  return sql`(select coalesce(sum(${expression}), 0) from ${table} where ${where})`;
}

/** The SQL form of the domain's `isAtCap`, for filtering before the list is paged. */
function buildAtCapFilter(context) {
  const { accrualDaysPerMonth, capDays } = accountTerms;
  const { accruedDays, usedDays } = ledgerEntries;
  const unusedDays = buildAccountSum(context, ledgerEntries, sql`${accruedDays} - ${usedDays}`);
  const isLater = gte(bookedDates.date, getToday(context));
  const laterDays = buildAccountSum(context, bookedDates, bookedDates.days, isLater);
  return sql`${accrualDaysPerMonth} > 0 and round(${capDays} - ${unusedDays} - ${laterDays}, 2) <= 0`;
}

function selectPageByName(context, { where, page }) {
  return selectPage(selectAccountRows(context, MEMBER_FIELDS), { where, sortKey: NAME_KEY, page });
}

/** Sorts by the available days, or by the used days for a type that needs no balance. */
function selectPageByDays(context, { where, page }, { requiresBalance }) {
  const column = requiresBalance ? ledgerEntries.days : ledgerEntries.usedDays;
  const totals = context.db
    .select({ days: sql`coalesce(sum(${column}), 0)`.as('total_days') })
    .from(ledgerEntries)
    .where(matchAccount(context, ledgerEntries, OUTER_ACCOUNT))
    .as('totals');
  // Negating the days, instead of reversing the order, keeps equal balances sorted by name.
  const sortDays = page.sort === 'highest' ? sql`-${totals.days}` : sql`${totals.days}`;

  const selection = selectAccountRows(context, { ...MEMBER_FIELDS, sortDays });
  const sortKey = { sortDays, ...NAME_KEY };
  return selectPage(selection.crossJoinLateral(totals), { where, sortKey, page });
}

/** Lists the current staff in the caller's scope, each with their `balances` of every type. */
export async function listTeamBalances(context, query) {
  const leaveType = await getLeaveType(context, query.leaveTypeId);
  const filter = and(
    await buildListFilter(context, 'records.read', query),
    ne(members.status, 'inactive'),
    eq(leaveTypes.id, leaveType.id),
  );
  if (query.sort !== 'name' || query.atCap) {
    await settleMatchingAccounts(context, filter);
  }

  const where = query.atCap ? and(filter, buildAtCapFilter(context)) : filter;
  const selectMemberPage = query.sort === 'name' ? selectPageByName : selectPageByDays;
  const page = await selectMemberPage(context, { where, page: query }, leaveType);

  const memberIds = page.items.map(item => item.memberId);
  const balances = await listMemberBalances(context, memberIds);
  const balancesByMemberId = groupBy(balances, balance => balance.memberId);
  const items = page.items.map(({ memberId, fullName, jobTitle }) => ({
    memberId,
    fullName,
    jobTitle,
    balances: balancesByMemberId.get(memberId) ?? [],
  }));
  return { ...page, items };
}
