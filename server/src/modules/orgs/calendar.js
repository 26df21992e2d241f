import { getDateInZone } from '@hourwell/domain/time';

/** Returns the current date in the organization's time zone. */
export function getToday({ clock, org }) {
  return getDateInZone(clock.now(), org.timezone);
}
