import { getDateInZone } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../queries/viewer';
import { useFormat } from './useFormat';

/** Returns the formatters for one date's punches, shifts and leave. An empty list gives ''. */
export function useDayFormat() {
  const { t } = useTranslation();
  const { timezone } = useViewer().org;
  const { formatDateTime, formatTime, formatTimeRange } = useFormat();

  const formatLeaveDate = ({ days, leaveTypeName }) =>
    days < 1 ? t('timesheets.halfDayLeave', { leaveTypeName }) : leaveTypeName;
  const formatLeave = leaveDates => leaveDates.map(formatLeaveDate).join(', ');
  const formatShifts = shifts =>
    shifts.map(({ start, end }) => formatTimeRange(start, end)).join(', ');

  /** Names the date of `instant` only when it is not `date`. */
  function formatTimeOnDate(instant, date) {
    return getDateInZone(instant, timezone) === date
      ? formatTime(instant)
      : formatDateTime(instant);
  }

  function formatPunch({ inAt, outAt }, date) {
    const time = formatTimeOnDate(inAt, date);
    return outAt ? `${time} – ${formatTime(outAt)}` : t('timesheets.since', { time });
  }

  /** Describes the punches, or the shifts when there is no punch. */
  function formatActivity({ date, punches, shifts }) {
    if (punches.length === 0 && shifts.length > 0) {
      return t('timesheets.shift', { times: formatShifts(shifts) });
    }
    return punches.map(punch => formatPunch(punch, date)).join('\n');
  }

  return { formatActivity, formatLeave, formatShifts, formatTimeOnDate };
}
