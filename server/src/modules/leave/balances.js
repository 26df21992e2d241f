import { calculateBalance } from '@hourwell/domain/leave/balance';
import { and, eq } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { ledgerSumFields } from './ledger.js';
import { leaveTypes, ledgerEntries } from './tables.js';

export async function listBalances(context, query) {
  const sortKey = { fullName: members.fullName, memberId: members.id, leaveTypeId: leaveTypes.id };
  const selection = context.db
    .select({
      ...sortKey,
      leaveTypeName: leaveTypes.name,
      requiresBalance: leaveTypes.requiresBalance,
      ...ledgerSumFields,
    })
    .from(members)
    .innerJoin(leaveTypes, eq(leaveTypes.orgId, members.orgId))
    .leftJoin(
      ledgerEntries,
      and(eq(ledgerEntries.memberId, members.id), eq(ledgerEntries.leaveTypeId, leaveTypes.id)),
    )
    .groupBy(members.id, leaveTypes.id);

  const where = await buildListFilter(context, 'records.read', query);
  const page = await selectPage(selection, { where, sortKey, page: query });
  return { ...page, items: page.items.map(row => ({ ...row, ...calculateBalance(row) })) };
}
