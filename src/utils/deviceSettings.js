import { getCountry, getCurrencies, getTimeZone, uses24HourClock } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';

/** Builds the `device` adapter; react-native-localize supports phones and browsers alike. */
export function readDeviceSettings() {
  return {
    timezone: getTimeZone(),
    currency: getCurrencies()[0],
    weekStart: getWeekStartByRegion(getCountry()),
    uses24HourClock: uses24HourClock(),
  };
}
