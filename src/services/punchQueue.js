import uuid from 'react-native-uuid';
import { createStore } from 'zustand';

// Each tap has its own key, so the app, a background task and a second browser tab never overwrite
// one another's taps. The prefix carries the format version.
const KEY_PREFIX = 'tap:v1:';
const DOUBLE_TAP_WINDOW_MS = 1500;

/**
 * The durable queue of taps: `{ clientId, memberId, sequence, kind, deviceTime, note, refusal? }`.
 * `store` mirrors the storage for the screens.
 */
export function createPunchQueue({ queueStorage, clock }) {
  const store = createStore(() => ({ taps: [] }));
  let lastTapMs = -Infinity;
  let latestLoadId = 0;

  /** Returns every member's taps in the order in which they were made. */
  async function load() {
    const loadId = ++latestLoadId;
    const keys = (await queueStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    const values = await Promise.all(keys.map(key => queueStorage.getItem(key)));
    const taps = values
      .filter(Boolean)
      .map(value => JSON.parse(value))
      .sort((first, second) => first.sequence - second.sequence);

    if (loadId === latestLoadId) {
      store.setState({ taps });
    }
    return taps;
  }

  async function saveTap(tap) {
    await queueStorage.setItem(KEY_PREFIX + tap.clientId, JSON.stringify(tap));
    await load();
  }

  async function removeTap(tap) {
    await queueStorage.removeItem(KEY_PREFIX + tap.clientId);
    await load();
  }

  /** Stores a tap and returns true, or returns false for the second press of a double tap. */
  async function addTap({ memberId, kind, note }) {
    const now = clock.now();
    if (Math.abs(now - lastTapMs) < DOUBLE_TAP_WINDOW_MS) {
      return false;
    }
    lastTapMs = now.getTime();

    // The device's clock can move backwards, so the order has its own counter.
    const sequence = ((await load()).at(-1)?.sequence ?? 0) + 1;
    const deviceTime = now.toISOString();
    await saveTap({ clientId: uuid.v4(), memberId, sequence, kind, deviceTime, note });
    return true;
  }

  return { store, load, addTap, saveTap, removeTap };
}
