import { sumBy } from '@hourwell/domain/collections';
import { roundDecimal } from '@hourwell/domain/decimal';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Leaves the space after a dash as the only point at which a line can break. */
const preventWrap = text => text.replace(/([^–]) /g, '$1\u00a0');

export function usePunchFormat() {
  const { t } = useTranslation();
  const { formatDateTime, formatInstantDate, formatTime, formatTimeRange } = useFormat();

  /** The end names its date only when that differs from the date of the start. */
  function formatPunchTimes({ inAt, outAt }) {
    const start = formatTime(inAt);
    if (!outAt) {
      return preventWrap(t('corrections.openTimes', { start }));
    }
    return formatInstantDate(inAt) === formatInstantDate(outAt)
      ? preventWrap(formatTimeRange(inAt, outAt))
      : `${preventWrap(start)} – ${preventWrap(formatDateTime(outAt))}`;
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
    formatPunchTimes,
    formatDatedPunchTimes: times => `${formatInstantDate(times.inAt)}, ${formatPunchTimes(times)}`,
    formatFlags: flags => flags.map(flag => t(`corrections.flags.${flag}`)).join(' · '),
    appendHoursEffect,
  };
}
