import NetInfo from '@react-native-community/netinfo';

export function createConnectivitySubscriber(apiUrl) {
  // By default NetInfo probes a third party's URL.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 204,
  });

  // Both fields are null until their first check ends.
  return listener =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      listener(isConnected !== false && isInternetReachable !== false);
    });
}
