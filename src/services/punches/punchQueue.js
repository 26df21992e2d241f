import { TAP_KINDS } from '@hourwell/domain/punches/schemas';
import { replaceEqualDeep } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { createStore } from 'zustand';

// Each tap has its own key, so the app, a background task and a second browser tab never overwrite
// one another's taps. The prefix carries the format version, which later releases must still read.
const KEY_PREFIX = 'tap:v1:';

const storedTapSchema = z.looseObject({
  clientId: z.string(),
  memberId: z.string(),
  // The device's clock can move backwards, so the order has its own counter.
  sequence: z.int(),
  kind: z.enum(TAP_KINDS),
  deviceTime: z.iso.datetime(),
  note: z.string().optional(),
  refusal: z.object({ code: z.string(), details: z.looseObject({}) }).optional(),
});

/** Returns null for a damaged value, which must not block the other taps. */
function parseTap(value) {
  try {
    return storedTapSchema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}

/** The durable queue of every member's taps. `store` mirrors the storage, oldest tap first. */
export function createPunchQueue(storage) {
  const store = createStore(() => ({ taps: [] }));
  let latestOperation = Promise.resolve();

  /** Otherwise a slow read could overwrite the mirror of a later write. */
  function serializeCalls(operation) {
    return input => {
      const runOperation = () => operation(input);
      latestOperation = latestOperation.then(runOperation, runOperation);
      return latestOperation;
    };
  }

  function setTaps(taps) {
    taps.sort((first, second) => first.sequence - second.sequence);
    store.setState(state => replaceEqualDeep(state, { taps }));
  }

  function listOtherTaps({ clientId }) {
    return store.getState().taps.filter(tap => tap.clientId !== clientId);
  }

  async function load() {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    const values = await Promise.all(keys.map(key => storage.getItem(key)));
    setTaps(values.map(parseTap).filter(Boolean));
    return store.getState().taps;
  }

  async function saveTap(tap) {
    await storage.setItem(KEY_PREFIX + tap.clientId, JSON.stringify(tap));
    setTaps([...listOtherTaps(tap), tap]);
    return tap;
  }

  async function removeTap(tap) {
    await storage.removeItem(KEY_PREFIX + tap.clientId);
    setTaps(listOtherTaps(tap));
  }

  async function addTap({ memberId, kind, deviceTime, note }) {
    const sequence = ((await load()).at(-1)?.sequence ?? 0) + 1;
    return saveTap({ clientId: uuid.v4(), memberId, sequence, kind, deviceTime, note });
  }

  return {
    store,
    load: serializeCalls(load),
    addTap: serializeCalls(addTap),
    saveTap: serializeCalls(saveTap),
    removeTap: serializeCalls(removeTap),
  };
}
