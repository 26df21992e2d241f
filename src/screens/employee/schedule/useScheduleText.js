import { formatTimeOfDay } from '@hourwell/domain/format';
import { isOvernightShift } from '@hourwell/domain/shifts/times';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../stores/device';

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Returns the formatters for the shifts and leave dates of a week's schedule. */
export function useScheduleText() {
  const { t } = useTranslation();
  const { uses24HourClock } = useAdapters().device;
  const formatTime = time => formatTimeOfDay(time, uses24HourClock);

  return {
    formatShiftTimes: shift => `${formatTime(shift.startTime)} – ${formatTime(shift.endTime)}`,

    /** Shortens "9:00 AM" to "9a" and "4:30 PM" to "4:30p", to fit a seventh of a phone's width. */
    formatCompactTime: time =>
      formatTime(time).replace(/(?::00)?\s([AP])M$/, (_, letter) => letter.toLowerCase()),

    describeShift: shift =>
      joinDetails([
        isOvernightShift(shift) && t('schedule.overnight'),
        shift.label,
        shift.breakMin > 0 && t('schedule.breakLength', { breakMin: shift.breakMin }),
      ]),

    describeLeave: leave =>
      joinDetails([
        leave.leaveTypeName,
        leave.days < 1 && t(`leaveRequests.halfDayParts.${leave.halfDayPart}`),
      ]),
  };
}
