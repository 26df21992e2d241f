import { MAX_PAGE_SIZE } from '@hourwell/domain/limits';
import { useApiMutation, useApiQuery } from './api';

// Changing the holidays recounts the leave requests that span them.
const CHANGED_TOPICS = ['holidays', 'leaveRequests', 'balances'];

export function useYearHolidays(year) {
  return useApiQuery('/holidays', {
    params: { from: `${year}-01-01`, to: `${year}-12-31`, limit: MAX_PAGE_SIZE },
    topics: ['holidays'],
  });
}

export function useAddHoliday() {
  return useApiMutation((api, input) => api.post('/holidays', input), { topics: CHANGED_TOPICS });
}

export function useAddHolidays() {
  return useApiMutation((api, input) => api.post('/holidays/batch', input), {
    topics: CHANGED_TOPICS,
  });
}

export function useRemoveHoliday() {
  return useApiMutation((api, id) => api.delete(`/holidays/${id}`), { topics: CHANGED_TOPICS });
}

export function useHolidayCountries() {
  return useApiQuery('/holidays/countries', { topics: [] });
}

export function useHolidayRegions(country) {
  return useApiQuery('/holidays/regions', {
    params: { country },
    topics: [],
    enabled: country !== null,
  });
}

export function useHolidaySuggestions({ country, region, year }) {
  return useApiQuery('/holidays/suggestions', {
    params: { country, region, year },
    topics: ['holidays'],
    enabled: country !== null,
  });
}
