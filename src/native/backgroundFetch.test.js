import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundFetch, subscribeToBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

function emitHeadlessEvent(headlessTask, { timeout = false } = {}) {
  registerBackgroundFetch(headlessTask);
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return handleEvent({ taskId: 'task-1', timeout });
}

beforeEach(() => jest.clearAllMocks());

it('finishes the system task when the work fails', async () => {
  const headlessTask = jest.fn().mockRejectedValue(new Error('Failed.'));

  await expect(emitHeadlessEvent(headlessTask)).rejects.toThrow('Failed.');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes without starting work on a timeout event', async () => {
  const headlessTask = jest.fn();

  await emitHeadlessEvent(headlessTask, { timeout: true });

  expect(headlessTask).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it("runs the mounted app's task in place of the headless one", async () => {
  const [appTask, headlessTask] = [jest.fn(), jest.fn()];
  const unsubscribe = subscribeToBackgroundFetch(appTask);

  await emitHeadlessEvent(headlessTask).finally(unsubscribe);

  expect(appTask).toHaveBeenCalled();
  expect(headlessTask).not.toHaveBeenCalled();
});
