// Text for notifications, in the organization's time zone.
import { formatDate, formatTime } from '@hourwell/domain/format';
import { getDateInZone } from '@hourwell/domain/time';

export function describeInstant({ org: { timezone } }, instant) {
  return `${formatDate(getDateInZone(instant, timezone))}, ${formatTime(instant, timezone)}`;
}

export function describePunchTimes(context, { inAt, outAt }) {
  const start = describeInstant(context, inAt);
  return outAt ? `${start} – ${formatTime(outAt, context.org.timezone)}` : start;
}
