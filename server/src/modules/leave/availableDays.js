import { calculateBalance, roundDays } from '@hourwell/domain/leave/balance';
import { ConflictError } from '../../errors.js';
import { getSettledAccount } from './settlement.js';

/** Works inside or outside a transaction. Checks no permission. */
export async function getBalance(context, { memberId, leaveTypeId }) {
  return calculateBalance(await getSettledAccount(context, { memberId, leaveTypeId }));
}

export function assertDaysAvailable({ availableDays }, days) {
  const missingDays = roundDays(days - availableDays);
  if (missingDays > 0) {
    throw new ConflictError(
      'insufficient_balance',
      `The change needs ${days} days, but availableDays is ${availableDays}.`,
      { days, availableDays, missingDays },
    );
  }
}
