/** A PushService that needs no device. `emit` delivers a test event. */
export function createFakePush({ permission = 'granted' } = {}) {
  const listeners = new Set();

  return {
    register: async () => 'fake-push-token',
    permission: async () => permission,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(message) {
      listeners.forEach(listener => listener(message));
    },
  };
}
