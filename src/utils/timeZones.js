/** Returns "New York" for "America/New_York". */
export function getZoneCity(timezone) {
  return timezone.split('/').at(-1).replace(/_/g, ' ');
}
