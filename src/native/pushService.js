import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import uuid from 'react-native-uuid';

export const pushService = {
  async register() {
    await notifee.requestPermission();
    return uuid.v4();
  },

  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  },

  onMessage(listener) {
    return notifee.onForegroundEvent(({ type, detail }) => {
      if (type === EventType.PRESS) {
        listener(detail.notification.data);
      }
    });
  },
};
