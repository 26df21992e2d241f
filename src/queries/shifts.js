import { MINUTE_MS } from '@hourwell/domain/time';
import { useApiList, useApiMutation } from './api';

const topics = ['shifts'];

// Copying or publishing the week of a large organization can exceed the default timeout.
const WEEK_REQUEST_CONFIG = { timeout: MINUTE_MS };

/** `params` is `{ from, to, memberId? }`. Includes the drafts of members whom the viewer schedules. */
export function useShifts(params) {
  return useApiList('/shifts', { params, topics });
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
