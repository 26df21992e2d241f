import { createStore } from 'zustand';

const KEYSTORE_KEY = 'com.hourwell.session';
const SIGNED_OUT = { token: null, memberId: null };

/** Holds the token in memory and in the keystore. `memberId` is null until one is selected. */
export function createSession(keystore, cachePersistence) {
  const store = createStore(() => ({ isRestored: false, ...SIGNED_OUT }));

  async function restore() {
    try {
      const credentials = JSON.parse(await keystore.getItem(KEYSTORE_KEY));
      await (credentials ? cachePersistence.restore() : cachePersistence.erase());
      store.setState(credentials ?? SIGNED_OUT);
    } finally {
      // An unreadable keystore leads to sign-in, not to an endless launch screen.
      store.setState({ isRestored: true });
    }
  }

  async function save({ token, memberId }) {
    await cachePersistence.erase();
    await keystore.setItem(KEYSTORE_KEY, JSON.stringify({ token, memberId }));
    store.setState({ token, memberId });
  }

  async function clear() {
    store.setState(SIGNED_OUT);
    await keystore.removeItem(KEYSTORE_KEY);
    await cachePersistence.erase();
  }

  return { store, restore, save, clear };
}
