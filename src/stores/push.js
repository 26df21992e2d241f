import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';

export function usePushPermission() {
  const { adapters, pushRegistration } = useServices();
  const isDenied = useStore(pushRegistration.store, state => state.permission === 'denied');
  return { isDenied, openSettings: adapters.push.openSettings };
}

/** `message` is the `{ link, notificationId? }` of a pressed system notification, or null. */
export function usePressedMessage() {
  const { pushRegistration } = useServices();
  const message = useStore(pushRegistration.store, state => state.pressedMessage);
  return { message, clearMessage: pushRegistration.clearPressedMessage };
}
