import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createApiClient } from './apiClient';
import { createCachePersistence } from './cache/cachePersistence';
import { createQueryClient } from './cache/queryCache';
import { ME_QUERY_KEY, createSnapshot } from './cache/snapshot';
import { createNotificationAlerts } from './notifications/notificationAlerts';
import { createPushRegistration } from './notifications/pushRegistration';
import { createShiftReminders } from './notifications/shiftReminders';
import { createPunchQueue } from './punches/punchQueue';
import { createPunchSync } from './punches/punchSync';
import { createTapRecorder } from './punches/tapRecorder';
import { connectSocket } from './realtime';
import { createSession } from './session';
import { combineCleanups, runWhileSignedIn } from './subscriptions';

export function createServices(adapters) {
  const queryClient = createQueryClient();
  const cachePersistence = createCachePersistence(queryClient, adapters.cacheStorage);
  const snapshot = createSnapshot(queryClient, adapters.snapshotStorage);
  const session = createSession(adapters.keystore, {
    // The snapshot is never older than the cache, so it is applied last.
    restore: () => cachePersistence.restore().then(snapshot.restore),
    erase: () =>
      Promise.all([cachePersistence.erase(), snapshot.erase(), adapters.push.cancelAll()]),
  });
  const api = createApiClient(adapters, session);
  const punchQueue = createPunchQueue(adapters.queueStorage);
  const baseServices = {
    adapters,
    api,
    cachePersistence,
    punchQueue,
    queryClient,
    session,
    snapshot,
  };
  const punchSync = createPunchSync(baseServices);

  return {
    ...baseServices,
    punchSync,
    recordTap: createTapRecorder({ ...baseServices, punchSync }),
    pushRegistration: createPushRegistration(baseServices),
    notificationAlerts: createNotificationAlerts(baseServices),
    shiftReminders: createShiftReminders(baseServices),
  };
}

/** Reads what the device has stored. The app starts even when a part of it is unreadable. */
export function restoreServices({ punchQueue, session }) {
  // The queue loads first, so that Home never shows a punch state without the pending taps.
  return punchQueue
    .load()
    .finally(session.restore)
    .catch(error => console.warn('Stored data could not be restored.', error));
}

async function syncInBackground(services) {
  const { notificationAlerts, punchSync, session, shiftReminders, snapshot } = services;

  await punchSync.flush();
  if (session.store.getState().memberId) {
    await Promise.all([
      notificationAlerts.refresh(),
      punchSync.refreshPunchState().then(shiftReminders.refresh),
    ]);
    // The system can suspend the process as soon as this function returns.
    await snapshot.save();
  }
}

/** Runs one background fetch while the app is not mounted. */
export async function runHeadlessSync(adapters) {
  const services = createServices(adapters);
  await restoreServices(services);
  await syncInBackground(services);
  // The cache's timers would otherwise keep these services in memory.
  services.queryClient.clear();
}

/** After a switch of organization whose reply was lost, the token acts as another member. */
function syncSessionMember({ queryClient, session }) {
  const { token, memberId } = session.store.getState();
  const meState = queryClient.getQueryState(ME_QUERY_KEY);
  // Data from the snapshot has no update time, and says nothing about the token.
  if (memberId && meState?.dataUpdatedAt) {
    session.save({ token, memberId: meState.data.member.id });
  }
}

function startNotifications({ notificationAlerts, pushRegistration, shiftReminders }) {
  return combineCleanups([
    pushRegistration.start(),
    notificationAlerts.start(),
    shiftReminders.start(),
  ]);
}

/** Starts the work that runs while the app is mounted, and returns the function that stops it. */
export function startServices(services) {
  const { adapters, cachePersistence, punchSync, pushRegistration, session, snapshot } = services;

  const restoration = restoreServices(services);
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
  });

  return combineCleanups([
    () => appStateSubscription.remove(),
    adapters.subscribeToConnectivity(isOnline => onlineManager.setOnline(isOnline)),
    adapters.subscribeToBackgroundFetch(() => restoration.then(() => syncInBackground(services))),
    cachePersistence.start(),
    snapshot.subscribe(() => syncSessionMember(services)),
    punchSync.start(),
    pushRegistration.subscribeToPresses(),
    runWhileSignedIn(session, token => connectSocket(services, token)),
    runWhileSignedIn(session, () =>
      adapters.push.isSupported ? startNotifications(services) : null,
    ),
  ]);
}
