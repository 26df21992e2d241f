import notifee, { AlarmType, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { pushService, registerNotificationEvents } from './pushService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../../e2e/phone/support/memoryStorage').createMemoryStorage,
}));

const notification = { data: { link: '/punch' } };

function createReminder(id, delayMs) {
  return { id, channel: 'reminders', dueMs: Date.now() + delayMs };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('returns the same token on each registration', async () => {
  expect(await pushService.register()).toBe(await pushService.register());
});

it.each([
  ['NOT_DETERMINED', 1],
  ['DENIED', 0],
])('with status %s, prompts %i times', async (status, promptCount) => {
  const authorizationStatus = AuthorizationStatus[status];
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  await pushService.register();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(promptCount);
});

it('delivers the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  expect(await new Promise(pushService.onMessage)).toEqual({ link: '/punch' });
});

it('delivers a press that arrives as a background event', async () => {
  registerNotificationEvents();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const message = new Promise(pushService.onMessage);

  await handleEvent({ type: EventType.PRESS, detail: { notification } });

  expect(await message).toEqual({ link: '/punch' });
});

it('cancels only the scheduled notifications that are no longer listed', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['due', 'obsolete']);

  await pushService.replaceScheduled([createReminder('due', -60_000)]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['obsolete']]);
});

it('schedules only future notifications, with an inexact alarm', async () => {
  const reminder = createReminder('future', 3_600_000);

  await pushService.replaceScheduled([createReminder('due', -60_000), reminder]);

  const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'future' }, { timestamp: reminder.dueMs, alarmManager }],
  ]);
});
