import { groupBy, splitIntoBatches } from '@hourwell/domain/collections';
import { buildExportHeader, buildExportRow } from '@hourwell/domain/staffFiles/exportRows';
import { listMemberBalances } from '../leave/balances.js';
import { assertPermission } from '../members/access.js';
import { listAllMembers, listBalanceTypes } from './lookup.js';

const BATCH_MEMBER_COUNT = 250;

/** Returns the header, and a row for each member with their balances of today. */
export async function exportStaff(context) {
  assertPermission(context, 'org.manage');
  const leaveTypes = await listBalanceTypes(context);
  const rows = [buildExportHeader(leaveTypes)];

  for (const members of splitIntoBatches(await listAllMembers(context), BATCH_MEMBER_COUNT)) {
    const memberIds = members.map(member => member.id);
    const balances = await listMemberBalances(context, memberIds);
    const balancesByMemberId = groupBy(balances, balance => balance.memberId);
    for (const member of members) {
      rows.push(buildExportRow(member, balancesByMemberId.get(member.id) ?? [], leaveTypes));
    }
  }
  return rows;
}
