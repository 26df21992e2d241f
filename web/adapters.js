import { TextInput } from 'react-native';
import { io } from 'socket.io-client';
import { readDeviceSettings } from '../src/utils/deviceSettings';
import { DateTimeDialog } from './DateTimeDialog';
import { files } from './files';
import { pushService } from './pushService';

function createStorage(webStorage) {
  return {
    getItem: async key => webStorage.getItem(key),
    setItem: async (key, value) => webStorage.setItem(key, value),
    removeItem: async key => webStorage.removeItem(key),
    getAllKeys: async () => Object.keys(webStorage),
  };
}

function subscribeToConnectivity(listener) {
  const reportStatus = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', reportStatus, { signal: controller.signal });
  window.addEventListener('offline', reportStatus, { signal: controller.signal });
  reportStatus();
  return () => controller.abort();
}

export const browserAdapters = {
  apiUrl: window.location.origin,
  httpAdapter: 'xhr',
  createSocket: io,
  subscribeToConnectivity,
  // A closed tab runs no code.
  subscribeToBackgroundFetch: () => () => {},
  clock: { now: () => new Date() },
  device: readDeviceSettings(),
  // A shared computer keeps neither the token nor the cache. Unsent punches persist.
  keystore: createStorage(sessionStorage),
  cacheStorage: createStorage(sessionStorage),
  snapshotStorage: createStorage(sessionStorage),
  queueStorage: createStorage(localStorage),
  push: pushService,
  files,
  DateTimeDialog,
  // BottomSheetTextInput throws on blur in a browser.
  SheetTextInput: TextInput,
};
