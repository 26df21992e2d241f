import { focusManager, onlineManager } from '@tanstack/react-query';

export function combineStops(stopFunctions) {
  return () => stopFunctions.forEach(stop => stop());
}

/** Calls `listener` on reconnect and on each return to the foreground. */
export function subscribeToResume(listener) {
  return combineStops([
    onlineManager.subscribe(isOnline => isOnline && listener()),
    focusManager.subscribe(isFocused => isFocused && listener()),
  ]);
}

/** Calls `start(token)` for each signed-in member, and the function it returns at their sign-out. */
export function runWhileSignedIn(session, start) {
  let stop = null;

  const unsubscribe = session.store.subscribe(({ token, memberId }) => {
    stop?.();
    stop = memberId ? start(token) : null;
  });
  return combineStops([unsubscribe, () => stop?.()]);
}
