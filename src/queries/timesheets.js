import { keepPreviousData } from '@tanstack/react-query';
import { useApiList, useApiMutation, useApiQuery } from './api';

/** Every topic that can change a member's hours or attendance. */
export const HOURS_TOPICS = ['punches', 'shifts', 'leaveRequests', 'leaveTypes', 'members', 'org'];

export function useTimesheet(memberId, range) {
  return useApiQuery(`/timesheets/${memberId}`, { params: range, topics: HOURS_TOPICS });
}

export function useTeamTimesheets(params) {
  return useApiList('/team-timesheets', {
    params,
    topics: HOURS_TOPICS,
    placeholderData: keepPreviousData,
  });
}

export function useExportTeamTimesheets() {
  return useApiMutation((api, params) =>
    api.download('/team-timesheets/export', {
      params,
      fileName: `timesheets-${params.date}.csv`,
      mimeType: 'text/csv',
    }),
  );
}
