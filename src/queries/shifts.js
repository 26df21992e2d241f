import { MAX_PAGE_SIZE, MAX_RANGE_DAYS } from '@hourwell/domain/limits';
import { hasShiftEnded } from '@hourwell/domain/requests/shiftRequests';
import { MINUTE_MS, addDaysToDate } from '@hourwell/domain/time';
import { useAdapters } from '../stores/device';
import { useApiList, useApiMutation, useApiQuery } from './api';
import { useViewer } from './viewer';

const topics = ['shifts'];

// Copying or publishing the week of a large organization can exceed the default timeout.
const WEEK_REQUEST_CONFIG = { timeout: MINUTE_MS };

/** `data` is the array of the viewer's published shifts that have not ended, soonest first. */
export function useMyUpcomingShifts() {
  const { member, today } = useViewer();
  const { clock } = useAdapters();
  // Yesterday's overnight shift can still be under way.
  const from = addDaysToDate(today, -1);
  const to = addDaysToDate(from, MAX_RANGE_DAYS - 1);

  return useApiQuery('/shifts', {
    params: { memberId: member.id, from, to, limit: MAX_PAGE_SIZE },
    topics,
    select: ({ items }) =>
      items.filter(shift => shift.state === 'published' && !hasShiftEnded(shift, clock.now())),
  });
}

/** Each item is a member with their shifts and leave. `params` is `{ memberId?, teamId?, search? }`. */
export function useWeekSchedule(weekKey, params) {
  return useApiList(`/weeks/${weekKey}/schedule`, {
    params,
    topics: ['shifts', 'leaveRequests', 'members', 'org'],
  });
}

export function useCreateShift() {
  return useApiMutation((api, input) => api.post('/shifts', input), { topics });
}

export function useUpdateShift(shiftId) {
  return useApiMutation((api, input) => api.patch(`/shifts/${shiftId}`, input), { topics });
}

export function useDeleteShift(shiftId) {
  return useApiMutation(api => api.delete(`/shifts/${shiftId}`), { topics });
}

export function useCopyPreviousWeek(weekKey) {
  return useApiMutation(
    (api, input) => api.post(`/weeks/${weekKey}/copy`, input, WEEK_REQUEST_CONFIG),
    { topics },
  );
}

export function usePublishWeek(weekKey) {
  return useApiMutation(
    (api, input) => api.post(`/weeks/${weekKey}/publish`, input, WEEK_REQUEST_CONFIG),
    { topics },
  );
}
