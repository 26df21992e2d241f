import {
  findFirstSufficientDate,
  getProjectionRange,
  projectBalance,
} from '@hourwell/domain/leave/projection';
import { BadRequestError } from '../../errors.js';
import { getPermittedMember } from '../members/access.js';
import { getToday } from '../orgs/calendar.js';
import { getSettledAccount } from './settlement.js';

export async function getProjection(context, { memberId, leaveTypeId, date }) {
  await getPermittedMember(context, 'records.read', memberId);
  const { from, to } = getProjectionRange(getToday(context));
  if (date < from || date > to) {
    throw new BadRequestError(
      'projection_out_of_range',
      `date is ${date}, expected a date from ${from} to ${to}.`,
    );
  }

  return projectBalance(await getSettledAccount(context, { memberId, leaveTypeId }), date);
}

/** Returns the first date within a year on which `days` are available, or null. */
export async function findDateWithAvailableDays(context, { memberId, leaveTypeId, days }) {
  const account = await getSettledAccount(context, { memberId, leaveTypeId });
  return findFirstSufficientDate(account, days, getProjectionRange(getToday(context)));
}
