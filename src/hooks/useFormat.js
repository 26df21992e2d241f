import { formatDate, formatTime } from '@hourwell/domain/format';
import { getDateInZone } from '@hourwell/domain/time';
import { useMemo } from 'react';
import { useViewer } from '../queries/viewer';
import { useAdapters } from '../stores/device';

// Constructing a NumberFormat is slow on Hermes, so each currency has one.
const moneyFormatByCurrency = {};

function formatMoney(amount, currency) {
  moneyFormatByCurrency[currency] ??= new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
  return moneyFormatByCurrency[currency].format(amount);
}

/** Returns the formatters that depend on the organization or on the device's clock setting. */
export function useFormat() {
  const { timezone, currency } = useViewer().org;
  const { uses24HourClock } = useAdapters().device;

  return useMemo(() => {
    const formatInstantTime = instant => formatTime(instant, timezone, uses24HourClock);
    const formatInstantDate = instant => formatDate(getDateInZone(instant, timezone));
    return {
      formatInstantDate,
      formatTime: formatInstantTime,
      formatTimeRange: (start, end) => `${formatInstantTime(start)} – ${formatInstantTime(end)}`,
      formatDateTime: instant => `${formatInstantDate(instant)}, ${formatInstantTime(instant)}`,
      formatMoney: amount => formatMoney(amount, currency),
    };
  }, [timezone, currency, uses24HourClock]);
}
