import BackgroundFetch from 'react-native-background-fetch';

const CONFIG = {
  // In minutes. Neither system allows a shorter interval.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

let appTask = null;

/** While the app is mounted, `task` runs in place of the headless task. */
export function subscribeToBackgroundFetch(task) {
  appTask = task;
  return () => {
    // Android can mount a new activity's app before it unmounts the previous one.
    if (appTask === task) {
      appTask = null;
    }
  };
}

/** Must run outside React, because Android starts the JavaScript runtime without the app. */
export function registerBackgroundFetch(headlessTask) {
  const finishTask = taskId => BackgroundFetch.finish(taskId);

  async function runTask(taskId) {
    try {
      await (appTask ?? headlessTask)();
    } finally {
      finishTask(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // Rejects on iOS when the member has turned Background App Refresh off.
  BackgroundFetch.configure(CONFIG, runTask, finishTask).catch(error => {
    console.warn('Background fetch is unavailable.', error);
  });
}
