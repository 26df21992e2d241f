import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import uuid from 'react-native-uuid';
import { i18n } from '../i18n';
import { colors } from '../theme/tokens';

const TOKEN_KEY = 'token';

const tokenStorage = createAsyncStorage('push');
const messageListeners = new Set();

function emitMessage({ data }) {
  messageListeners.forEach(listener => listener(data));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    emitMessage(detail.notification);
  }
}

/** Must run outside React, because a press can start the JavaScript runtime without the app. */
export function registerNotificationEvents() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** With no push vendor, the token is a random id of this installation. */
async function getInstallationToken() {
  const token = (await tokenStorage.getItem(TOKEN_KEY)) ?? uuid.v4();
  await tokenStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function getAuthorizationStatus() {
  return (await notifee.getNotificationSettings()).authorizationStatus;
}

async function buildNotification({ id, channel, title, body, data }) {
  // Creating a channel again keeps the member's settings for it, and does nothing on iOS.
  await notifee.createChannel({
    id: channel,
    name: i18n.t(`push.channels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const android = { channelId: channel, smallIcon: 'ic_notification', color: colors.accent };
  return { id, title, body, data, android, ios: { sound: 'default' } };
}

async function scheduleNotification({ dueMs, ...fields }) {
  const notification = await buildNotification(fields);
  // The library rejects a timestamp in the past.
  if (dueMs > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: dueMs,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** Local notifications; docs/offline-and-notifications.md describes the interface. */
export const pushService = {
  isSupported: true,

  async register() {
    if ((await getAuthorizationStatus()) === AuthorizationStatus.NOT_DETERMINED) {
      await notifee.requestPermission();
    }
    return getInstallationToken();
  },

  async permission() {
    const status = await getAuthorizationStatus();
    return status >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },

  onMessage(listener) {
    messageListeners.add(listener);
    // The event of a press that launches the app is emitted before any listener exists.
    notifee.getInitialNotification().then(initial => initial && emitMessage(initial.notification));
    return () => messageListeners.delete(listener);
  },

  async displayNotification(fields) {
    await notifee.displayNotification(await buildNotification(fields));
  },

  async replaceScheduled(notifications) {
    const ids = notifications.map(notification => notification.id);
    const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(id => !ids.includes(id));

    await Promise.all(obsoleteIds.map(id => notifee.cancelTriggerNotification(id)));
    await Promise.all(notifications.map(scheduleNotification));
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  // The library opens notification settings on Android only.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
};
