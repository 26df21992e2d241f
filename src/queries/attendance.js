import { MINUTE_MS } from '@hourwell/domain/time';
import { useApiList } from './api';
import { HOURS_TOPICS } from './timesheets';

export function useAttendance(params) {
  return useApiList('/attendance', {
    params,
    topics: HOURS_TOPICS,
    // Time alone makes a member late or absent, and no event reports that.
    refetchInterval: MINUTE_MS,
    // Keeps the counts in place while another filter of the same date loads.
    placeholderData: previous => (previous?.pages[0].date === params.date ? previous : undefined),
  });
}
