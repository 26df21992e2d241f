import { getProposedTimes, hasTapFlag } from '@hourwell/domain/punches/flags';
import { MINUTE_MS, getDateInZone } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../queries/viewer';
import { useFormat } from './useFormat';
import { usePunchFormat } from './usePunchFormat';

/** Returns the formatters for one date's punches, shifts and leave. An empty list gives ''. */
export function useDayFormat() {
  const { t } = useTranslation();
  const { timezone } = useViewer().org;
  const { formatDateTime, formatTime, formatTimeRange } = useFormat();
  const { formatDatedPunchTimes, formatPunchTimes } = usePunchFormat();

  const formatLeaveDate = ({ days, leaveTypeName }) =>
    days < 1 ? t('timesheets.halfDayLeave', { leaveTypeName }) : leaveTypeName;
  const formatLeave = leaveDates => leaveDates.map(formatLeaveDate).join(', ');
  const formatShifts = shifts =>
    shifts.map(({ start, end }) => formatTimeRange(start, end)).join(', ');

  /** Names the date of `inAt` only when it is not `date`. */
  function formatTimes({ inAt, outAt }, date) {
    const isOnDate = getDateInZone(inAt, timezone) === date;
    const time = isOnDate ? formatTime(inAt) : formatDateTime(inAt);
    if (!outAt) {
      return t('timesheets.since', { time });
    }
    if (Math.abs(new Date(outAt) - new Date(inAt)) < MINUTE_MS) {
      return time;
    }
    return isOnDate ? formatPunchTimes({ inAt, outAt }) : formatDatedPunchTimes({ inAt, outAt });
  }

  function listPunchLines(punch, date) {
    if (!hasTapFlag(punch)) {
      return [formatTimes(punch, date)];
    }
    return [
      t('timesheets.recordedTimes', { times: formatTimes(punch, date) }),
      t('corrections.deviceTimes', { times: formatTimes(getProposedTimes(punch), date) }),
    ];
  }

  /** Describes the punches, or the shifts when there is no punch. */
  function formatActivity({ date, punches, shifts }) {
    if (punches.length === 0 && shifts.length > 0) {
      return t('timesheets.shift', { times: formatShifts(shifts) });
    }
    // Punches that were synced together share one recorded time.
    return [...new Set(punches.flatMap(punch => listPunchLines(punch, date)))].join('\n');
  }

  return { formatActivity, formatLeave, formatShifts };
}
