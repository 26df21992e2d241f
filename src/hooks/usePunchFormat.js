import { sumBy } from '@hourwell/domain/collections';
import { roundDecimal } from '@hourwell/domain/decimal';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

export function usePunchFormat() {
  const { t } = useTranslation();
  const { formatDateTime, formatInstantDate, formatTime } = useFormat();

  /** The end names its date only when that differs from the date of the start. */
  function formatTimes({ inAt, outAt }, formatStart) {
    if (!outAt) {
      return t('corrections.openTimes', { start: formatStart(inAt) });
    }
    const isSameDate = formatInstantDate(inAt) === formatInstantDate(outAt);
    return `${formatStart(inAt)} – ${isSameDate ? formatTime(outAt) : formatDateTime(outAt)}`;
  }

  /** Appends the signed total of `hoursEffect`, unless it is zero. */
  function appendHoursEffect(label, hoursEffect = []) {
    const hours = roundDecimal(
      sumBy(hoursEffect, day => day.hoursAfter - day.hoursBefore),
      2,
    );
    const key = hours > 0 ? 'corrections.hoursAdded' : 'corrections.hoursRemoved';
    return hours === 0 ? label : t(key, { label, hours: Math.abs(hours) });
  }

  return {
    formatPunchTimes: times => formatTimes(times, formatTime),
    formatDatedPunchTimes: times => formatTimes(times, formatDateTime),
    formatFlags: flags => flags.map(flag => t(`corrections.flags.${flag}`)).join(' · '),
    appendHoursEffect,
  };
}
