/** Returns a clock that stands still until `set` or `advance` moves it. */
export function createManualClock(initialInstant) {
  let currentMs = new Date(initialInstant).getTime();

  return {
    now: () => new Date(currentMs),
    set(instant) {
      currentMs = new Date(instant).getTime();
    },
    advance(durationMs) {
      currentMs += durationMs;
    },
  };
}
