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
    // Keeps the list in place while another filter of the same week loads.
    placeholderData: previous => (previous?.pages[0].from === params.date ? previous : undefined),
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
