/** The browser shows notifications in the app's own list, which needs no token or permission. */
export const pushService = {
  isSupported: false,
  register: async () => null,
  permission: async () => 'unavailable',
  onMessage: () => () => {},
  cancelAll: async () => {},
};
