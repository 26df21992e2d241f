import { isAtCap } from '@hourwell/domain/leave/accrual';
import { calculateBalance, convertDaysToHours } from '@hourwell/domain/leave/balance';
import { findUpcomingLoss } from '@hourwell/domain/leave/projection';
import { and, eq, isNull } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { getToday } from '../orgs/calendar.js';
import { selectAccountRows } from './accounts.js';
import { listSettledAccounts, loadSettledAccounts } from './settlement.js';
import { leaveTypes } from './tables.js';
import { getLeaveType } from './types.js';

function describeBalances(context, accounts) {
  const today = getToday(context);

  return accounts.map(account => {
    const { accruedDays, usedDays, pendingDays, availableDays } = calculateBalance(account);
    return {
      memberId: account.memberId,
      fullName: account.fullName,
      leaveTypeId: account.leaveTypeId,
      leaveTypeName: account.leaveTypeName,
      requiresBalance: account.requiresBalance,
      accruedDays,
      usedDays,
      pendingDays,
      availableDays,
      hoursPerDay: account.hoursPerDay,
      availableHours: convertDaysToHours(availableDays, account.hoursPerDay),
      accrualDaysPerMonth: account.accrualDaysPerMonth,
      capDays: account.capDays,
      carryOver: account.carryOver,
      ownAccrualDaysPerMonth: account.ownAccrualDaysPerMonth,
      ownCapDays: account.ownCapDays,
      isAtCap: isAtCap(account, today),
      upcomingLoss: findUpcomingLoss(account, today),
    };
  });
}

/** An archived leave type is listed only when `query.leaveTypeId` names it. */
export async function listBalances(context, query) {
  const leaveType = query.leaveTypeId && (await getLeaveType(context, query.leaveTypeId));
  const page = await selectPage(selectAccountRows(context), {
    where: and(
      await buildListFilter(context, 'records.read', query),
      leaveType ? eq(leaveTypes.id, leaveType.id) : isNull(leaveTypes.archivedAt),
    ),
    sortKey: { fullName: members.fullName, memberId: members.id, leaveTypeId: leaveTypes.id },
    page: query,
  });

  const accounts = await loadSettledAccounts(context, page.items);
  return { ...page, items: describeBalances(context, accounts) };
}

/** Returns the current balances of a batch of members, for the types in use. Checks no permission. */
export async function listMemberBalances(context, memberIds) {
  return describeBalances(context, await listSettledAccounts(context, memberIds));
}
