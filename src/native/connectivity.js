import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;
const PROBE_TIMEOUT_MS = 10_000;

function subscribeToConnectivity(listener) {
  // Both fields are null until their first check ends.
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    listener(isConnected !== false && isInternetReachable !== false);
  });
  // iOS reports no network change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

export function createConnectivitySubscriber(apiUrl) {
  // By default NetInfo probes a third party's URL.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 204,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  });
  return subscribeToConnectivity;
}
