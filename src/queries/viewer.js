import { hasPermission } from '@hourwell/domain/permissions';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useServices } from '../services/ServicesContext';
import { buildQueryOptions } from './api';

export const ViewerContext = createContext(null);

/** Also runs outside the navigator, where `useApiQuery` has no screen focus to read. */
export function useMe() {
  const { api } = useServices();
  return useQuery(buildQueryOptions(api, '/me', { topics: ['members', 'org'] }));
}

/** Returns the signed-in `member`, their `org`, and `today` in the organization's time zone. */
export function useViewer() {
  return useContext(ViewerContext);
}

export function useHasPermission(permission) {
  return hasPermission(useViewer().member, permission);
}
