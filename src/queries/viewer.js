import { hasPermission } from '@hourwell/domain/permissions';
import { createContext, useContext } from 'react';
import { useApiQuery } from './api';

export const ViewerContext = createContext(null);

export function useMe() {
  return useApiQuery('/me', { topics: ['members', 'org'] });
}

/** Returns the signed-in `member`, their `org`, and `today` in the organization's time zone. */
export function useViewer() {
  return useContext(ViewerContext);
}

export function useHasPermission(permission) {
  return hasPermission(useViewer().member, permission);
}
