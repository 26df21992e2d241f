import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { createSerialTask } from '../serialTask';
import { subscribeToResume } from '../subscriptions';

/**
 * Asks for the notification permission and sends the device's token to the server. `store` holds
 * `permission`, and `pressedMessage` until the app has opened its link.
 */
export function createPushRegistration({ adapters: { push }, api }) {
  const store = createStore(() => ({ permission: null, pressedMessage: null }));

  function start() {
    let token = null;
    let isRegistered = false;

    async function registerDevice() {
      token ??= await push.register();
      store.setState({ permission: await push.permission() });

      if (!isRegistered) {
        const request = api.post('/device-tokens', { token, platform: Platform.OS });
        const [{ status }] = await Promise.allSettled([request]);
        isRegistered = status === 'fulfilled';
      }
    }

    // The permission changes in the system's settings, so it is read again on each return.
    const register = createSerialTask(registerDevice);
    register();
    return subscribeToResume(register);
  }

  return {
    store,
    start,
    subscribeToPresses: () => push.onMessage(pressedMessage => store.setState({ pressedMessage })),
    clearPressedMessage: () => store.setState({ pressedMessage: null }),
  };
}
