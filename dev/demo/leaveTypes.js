import { adjustBalance } from '../../server/src/modules/leave/adjustments.js';
import { createLeaveType } from '../../server/src/modules/leave/types.js';

const UNLIMITED_FIELDS = { accrualDaysPerMonth: 0, capDays: 0, requiresBalance: false };

export async function addDemoLeaveTypes(demo) {
  const context = demo.createContext('amara', -90);
  const vacation = await createLeaveType(context, {
    name: 'Vacation',
    paid: true,
    accrualDaysPerMonth: 1.5,
    capDays: 25,
  });
  await createLeaveType(context, { name: 'Sick', paid: true, ...UNLIMITED_FIELDS });
  await createLeaveType(context, { name: 'Unpaid', paid: false, ...UNLIMITED_FIELDS });

  for (const [index, member] of Object.values(demo.memberByKey).entries()) {
    await adjustBalance(context, {
      memberId: member.id,
      leaveTypeId: vacation.id,
      days: 8 + ((index * 2.5) % 14),
      reason: 'Opening balance',
    });
  }
}
