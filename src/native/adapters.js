import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { io } from 'socket.io-client';
import { readDeviceSettings } from '../utils/deviceSettings';
import { subscribeToBackgroundFetch } from './backgroundFetch';
import { createConnectivitySubscriber } from './connectivity';
import { DateTimeDialog } from './DateTimeDialog';
import { files } from './files';
import { keystore } from './keystore';
import { pushService } from './pushService';

export const nativeAdapters = {
  apiUrl: Config.API_URL,
  httpAdapter: 'xhr',
  createSocket: io,
  subscribeToConnectivity: createConnectivitySubscriber(Config.API_URL),
  subscribeToBackgroundFetch,
  clock: { now: () => new Date() },
  device: readDeviceSettings(),
  keystore,
  // Separate databases, so that erasing the cache can never touch an unsent punch.
  cacheStorage: createAsyncStorage('query-cache'),
  snapshotStorage: createAsyncStorage('snapshot'),
  queueStorage: createAsyncStorage('punch-queue'),
  push: pushService,
  files,
  DateTimeDialog,
  SheetTextInput: BottomSheetTextInput,
};
