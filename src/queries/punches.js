import { useApiList, useApiQuery } from './api';

export function usePunchState() {
  return useApiQuery('/punch-state', { topics: ['punches'] });
}

export function usePunches(params) {
  return useApiList('/punches', { params, topics: ['punches'] });
}
