import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

export function useAdapters() {
  return useServices().adapters;
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Returns the device's current time, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
