import { focusManager, onlineManager } from '@tanstack/react-query';

export function combineCleanups(cleanups) {
  return () => cleanups.forEach(cleanup => cleanup());
}

/** Calls `listener` on reconnect and on each return to the foreground. */
export function subscribeToResume(listener) {
  return combineCleanups([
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
  return combineCleanups([unsubscribe, () => stop?.()]);
}
