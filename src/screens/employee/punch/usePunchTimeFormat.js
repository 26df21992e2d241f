import { getDateInZone } from '@hourwell/domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useViewer } from '../../../queries/viewer';

/** Returns a function that formats an instant as a time, with its date unless that is today. */
export function usePunchTimeFormat() {
  const { org, today } = useViewer();
  const { formatTime, formatDateTime } = useFormat();

  return instant =>
    getDateInZone(instant, org.timezone) === today ? formatTime(instant) : formatDateTime(instant);
}
