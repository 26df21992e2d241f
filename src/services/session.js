import { createStore } from 'zustand';

const KEYSTORE_KEY = 'com.hourwell.session';
const SIGNED_OUT = { token: null, memberId: null };

/**
 * Holds the token in memory and in the keystore. `memberId` is null until one is selected.
 * `memberData` restores and erases what the device keeps for the member, except their queued taps.
 */
export function createSession(keystore, memberData) {
  const store = createStore(() => ({ isRestored: false, ...SIGNED_OUT }));

  async function restore() {
    let credentials = null;
    try {
      credentials = JSON.parse(await keystore.getItem(KEYSTORE_KEY));
      await (credentials ? memberData.restore() : memberData.erase());
    } finally {
      // An unreadable keystore leads to sign-in, not to an endless launch screen.
      store.setState({ ...credentials, isRestored: true });
    }
  }

  async function save({ token, memberId }) {
    const current = store.getState();
    if (token === current.token && memberId === current.memberId) {
      return;
    }
    await memberData.erase();
    await keystore.setItem(KEYSTORE_KEY, JSON.stringify({ token, memberId }));
    store.setState({ token, memberId });
  }

  async function clear() {
    store.setState(SIGNED_OUT);
    await keystore.removeItem(KEYSTORE_KEY);
    await memberData.erase();
  }

  return { store, restore, save, clear };
}
