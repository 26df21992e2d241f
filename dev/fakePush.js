/**
 * A PushService that needs no device. `state` holds what the system would: the permission, and the
 * displayed and scheduled notifications. `emit` delivers the `data` of a pressed notification.
 */
export function createFakePush({ permission = 'granted' } = {}) {
  const listeners = new Set();
  const state = { permission, displayed: [], scheduled: [], isSettingsOpen: false };

  return {
    isSupported: true,
    register: async () => 'fake-push-token',
    permission: async () => state.permission,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async displayNotification(notification) {
      state.displayed.push(notification);
    },
    async replaceScheduled(notifications) {
      state.scheduled = notifications;
    },
    async cancelAll() {
      Object.assign(state, { displayed: [], scheduled: [] });
    },
    async openSettings() {
      state.isSettingsOpen = true;
    },

    state,
    emit(message) {
      listeners.forEach(listener => listener(message));
    },
  };
}
