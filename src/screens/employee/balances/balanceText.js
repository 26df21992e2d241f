import { formatDate, formatDays } from '@hourwell/domain/format';
import { roundDays } from '@hourwell/domain/leave/balance';
import { convertToYearlyRate } from '@hourwell/domain/leave/rates';

/** Returns the available days, or the used days of a type that needs no balance. */
export function describeBalance(t, balance) {
  return balance.requiresBalance ? formatDays(balance.availableDays) : t('leave.usedDays', balance);
}

export function describeRate(t, accrualDaysPerMonth) {
  const daysPerYear = convertToYearlyRate(accrualDaysPerMonth);
  return t('leave.terms.rate', { accrualDaysPerMonth, daysPerYear });
}

/** Describes the rate, cap and carry-over of a leave type or of a balance. */
export function describeTerms(t, { requiresBalance, accrualDaysPerMonth, capDays, carryOver }) {
  if (!requiresBalance) {
    return t('leave.terms.untracked');
  }
  const accrualText =
    accrualDaysPerMonth > 0
      ? t('leave.terms.accrual', { rate: describeRate(t, accrualDaysPerMonth), capDays })
      : t('leave.terms.noAccrual');
  return `${accrualText} ${t(carryOver ? 'leave.terms.carryOver' : 'leave.terms.expiry')}`;
}

export function describeLoss(t, { cause, days, date }) {
  return t(`leave.loss.${cause}`, { days, date: formatDate(date, 'd MMM') });
}

/** Returns "+1.5" or "−2". */
export function formatChange(days) {
  const roundedDays = roundDays(days);
  return roundedDays > 0 ? `+${roundedDays}` : String(roundedDays).replace('-', '−');
}
