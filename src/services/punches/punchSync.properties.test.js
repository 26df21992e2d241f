import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hourwell/domain/time';
import fc from 'fast-check';
import {
  DEVICE_COUNT,
  NETWORK_MODES,
  simulatePunching,
} from '../../../e2e/phone/support/punchSimulation';
import { setUpServer } from '../../../e2e/phone/support/server';

const RUN_COUNT = 10;

const server = setUpServer();

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      { arbitrary: fc.constant('tap'), weight: 2 },
      fc.constantFrom('restart', 'wait'),
    ),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    networkMode: fc.constantFrom(...NETWORK_MODES),
    // Just past the double-tap window, and on both sides of the 5-minute tolerance.
    delayMs: fc.constantFrom(2 * SECOND_MS, 4 * MINUTE_MS, 6 * MINUTE_MS, 9 * HOUR_MS),
  }),
  { minLength: 6, maxLength: 14 },
);

function checkSimulations(seed, checkResult) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    checkResult(await simulatePunching(server, steps));
  });
  return fc.assert(property, { seed, numRuns: RUN_COUNT });
}

it('loses no tap: each is in a punch, in a conflict, or shown as refused', async () => {
  await checkSimulations(1, ({ tappedNotes, serverNotes, refusedNotes }) => {
    expect(new Set([...serverNotes, ...refusedNotes])).toEqual(new Set(tappedNotes));
  });
});

it('counts no tap twice', async () => {
  await checkSimulations(2, ({ serverNotes, refusedNotes }) => {
    const notes = [...serverNotes, ...refusedNotes];
    expect(notes).toEqual([...new Set(notes)]);
  });
});

it('never gives a member two open punches', async () => {
  await checkSimulations(3, ({ openPunchCounts }) => {
    expect(Math.max(...openPunchCounts)).toBeLessThanOrEqual(1);
  });
});
