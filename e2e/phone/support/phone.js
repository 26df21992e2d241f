import axios, { AxiosError } from 'axios';
import { io } from 'socket.io-client';
import { createFakePush } from '../../../dev/fakePush';
import { runHeadlessSync } from '../../../src/services/createServices';
import { createMemoryStorage } from './memoryStorage';

/** Returns a simulated phone. Its storage outlives an app that is launched on it. */
export function createPhone(server, adapterOverrides) {
  const connectivityListeners = new Set();
  const backgroundTasks = new Set();
  const sendWithFetch = axios.getAdapter('fetch');
  let isOnline = true;

  const adapters = {
    apiUrl: server.url,
    httpAdapter: config =>
      isOnline
        ? sendWithFetch(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    createSocket: io,
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => connectivityListeners.delete(listener);
    },
    subscribeToBackgroundFetch(task) {
      backgroundTasks.add(task);
      return () => backgroundTasks.delete(task);
    },
    clock: server.clock,
    device: { timezone: 'UTC', currency: 'USD', weekStart: 1, uses24HourClock: true },
    keystore: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    queueStorage: createMemoryStorage(),
    snapshotStorage: createMemoryStorage(),
    push: createFakePush(),
    files: { pickFile: jest.fn(), shareDownload: jest.fn(), shareViewImage: jest.fn() },
    ...adapterOverrides,
  };

  const sharedFiles = [];
  adapters.files.shareDownload.mockImplementation(async ({ url, headers, fileName }) => {
    const response = await fetch(url, { headers });
    sharedFiles.push({ fileName, text: await response.text() });
    return response.status;
  });

  function setOnline(value) {
    isOnline = value;
    connectivityListeners.forEach(listener => listener(value));
  }

  /** Wakes the running app, or runs the headless task when there is none. */
  function runBackgroundFetch() {
    const [appTask] = backgroundTasks;
    return appTask ? appTask() : runHeadlessSync(adapters);
  }

  return { adapters, sharedFiles, setOnline, runBackgroundFetch };
}
