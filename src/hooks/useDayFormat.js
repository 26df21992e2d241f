import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Returns the formatters for one date's shifts and approved leave. An empty list gives ''. */
export function useDayFormat() {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();

  const formatLeaveDate = ({ days, leaveTypeName }) =>
    days < 1 ? t('timesheets.halfDayLeave', { leaveTypeName }) : leaveTypeName;

  return {
    formatShifts: shifts => shifts.map(({ start, end }) => formatTimeRange(start, end)).join(', '),
    formatLeave: leaveDates => leaveDates.map(formatLeaveDate).join(', '),
  };
}
