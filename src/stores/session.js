import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';

/** Returns `{ isRestored, token, memberId }`. */
export function useSessionState() {
  return useStore(useServices().session.store);
}
