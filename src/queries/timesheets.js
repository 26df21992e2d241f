import { useApiQuery } from './api';

export function useTimesheet(memberId, range) {
  return useApiQuery(`/timesheets/${memberId}`, { params: range, topics: ['punches'] });
}
