import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createApiClient } from './apiClient';
import { createPunchQueue } from './punchQueue';
import { createPunchSync } from './punchSync';
import { createCachePersistence, createQueryClient } from './queryCache';
import { startRealtime } from './realtime';
import { createSession } from './session';

export function createServices(adapters) {
  const queryClient = createQueryClient();
  const cachePersistence = createCachePersistence(queryClient, adapters.cacheStorage);
  const session = createSession(adapters.keystore, cachePersistence);
  const api = createApiClient(adapters, session);
  const punchQueue = createPunchQueue(adapters);
  const punchSync = createPunchSync({ adapters, api, punchQueue, queryClient, session });
  return { adapters, api, cachePersistence, punchQueue, punchSync, queryClient, session };
}

/** Starts the work that runs while the app is open, and returns the function that stops it. */
export function startServices(services) {
  const { adapters, cachePersistence, punchQueue, punchSync, session } = services;

  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    adapters.subscribeToConnectivity(isOnline => onlineManager.setOnline(isOnline)),
    cachePersistence.start(),
    startRealtime(services),
    punchSync.start(),
  ];
  // The queue loads first, so that Home never shows a punch state without the pending taps.
  punchQueue.load().finally(session.restore);

  return () => stopFunctions.forEach(stop => stop());
}
