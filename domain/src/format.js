// Display formats that the app's screens and the server's notifications share.
import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { roundDecimal } from './decimal.js';
import { SECONDS_PER_HOUR, getTimeInZone } from './time.js';

/** `pattern` is a date-fns format string; the default gives "Mon 1 Jun". */
export function formatDate(date, pattern = 'EEE d MMM') {
  return format(new UTCDateMini(date), pattern);
}

export function formatFullDate(date) {
  return formatDate(date, 'd MMM yyyy');
}

/** Returns "1 Jun – 30 Jun 2026", or both years when they differ. */
export function formatFullDateRange(from, to) {
  if (from === to) {
    return formatFullDate(to);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatDate(from, 'd MMM') : formatFullDate(from)} – ${formatFullDate(to)}`;
}

export function formatDateRange(from, to, pattern) {
  const fromText = formatDate(from, pattern);
  return from === to ? fromText : `${fromText} – ${formatDate(to, pattern)}`;
}

/** A no-break space keeps AM or PM on the line of its time. */
export function formatTimeOfDay(time, uses24HourClock = true) {
  return uses24HourClock ? time : format(new UTCDateMini(`2000-01-01T${time}:00Z`), 'h:mm\u00a0a');
}

export function formatTime(instant, timezone, uses24HourClock) {
  return formatTimeOfDay(getTimeInZone(instant, timezone), uses24HourClock);
}

/** Uses one decimal, or two when the second is significant: "8.0 h", "7.75 h". */
export function formatHours(hours) {
  return `${roundDecimal(hours, 2).toFixed(2).replace(/0$/, '')} h`;
}

/** Returns h:mm:ss. */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

export function formatDays(days) {
  const roundedDays = roundDecimal(days, 2);
  return `${roundedDays} ${Math.abs(roundedDays) === 1 ? 'day' : 'days'}`;
}

// Constructing a NumberFormat is slow on Hermes, so each currency has one.
const moneyFormatByCurrency = {};

/** Shows 2 decimals, or up to 4 for an hourly rate that has them. */
export function formatMoney(amount, currency) {
  moneyFormatByCurrency[currency] ??= new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
  return moneyFormatByCurrency[currency].format(amount);
}
