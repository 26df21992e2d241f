import { formatDate, formatMoney, formatTime } from '@hourwell/domain/format';
import { getDateInZone } from '@hourwell/domain/time';
import { useMemo } from 'react';
import { useViewer } from '../queries/viewer';
import { useAdapters } from '../stores/device';

/** Returns the formatters that depend on the organization or on the device's clock setting. */
export function useFormat() {
  const { org, today } = useViewer();
  const { timezone, currency } = org;
  const { uses24HourClock } = useAdapters().device;

  return useMemo(() => {
    const formatInstantTime = instant => formatTime(instant, timezone, uses24HourClock);
    const formatInstantDate = instant => formatDate(getDateInZone(instant, timezone));
    const formatDateTime = instant =>
      `${formatInstantDate(instant)}, ${formatInstantTime(instant)}`;
    return {
      formatInstantDate,
      formatTime: formatInstantTime,
      formatTimeRange: (start, end) => `${formatInstantTime(start)} – ${formatInstantTime(end)}`,
      formatDateTime,
      /** Omits the date when it is today. */
      formatRecentTime: instant =>
        getDateInZone(instant, timezone) === today
          ? formatInstantTime(instant)
          : formatDateTime(instant),
      formatMoney: amount => formatMoney(amount, currency),
    };
  }, [timezone, currency, today, uses24HourClock]);
}
