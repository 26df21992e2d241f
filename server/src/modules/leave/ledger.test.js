import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sumBy } from '@hourwell/domain/collections';
import { roundDays } from '@hourwell/domain/leave/balance';
import { DAY_MS, addDaysToDate, getDateInZone } from '@hourwell/domain/time';
import fc from 'fast-check';
import { getBody } from '../../../testing/apiClient.js';
import { START_INSTANT } from '../../../testing/constants.js';
import {
  adjustBalance,
  createAccrualFixture,
  createAdminContext,
  decideLeave,
  getAccountParams,
  getAvailableDays,
  getBalance,
  listEntries,
  requestLeave,
  updateLeaveType,
} from '../../../testing/factories/leave.js';
import { startTestServer } from '../../../testing/testServer.js';
import { postOpeningBalances } from './openingBalances.js';

const server = await startTestServer();

const PROPERTY_OPTIONS = { seed: 20_260_601, numRuns: 8 };
const READ_INTERVAL_DAYS = 28;

const createIntegers = (min, max) => fc.noBias(fc.integer({ min, max }));

const historyArbitrary = fc.record({
  terms: fc.record({
    hireDate: fc.constantFrom('2020-01-01', '2026-06-17', '2026-08-31'),
    accrualDaysPerMonth: fc.constantFrom(0.583333, 1.5, 2.083333),
    capDays: fc.constantFrom(4, 9, 30),
    carryOver: fc.boolean(),
  }),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(
        'request',
        'book',
        'book',
        'deny',
        'cancel',
        'shorten',
        'adjust',
        'open',
        'changeRate',
      ),
      waitDays: createIntegers(0, 130),
      offsetDays: createIntegers(-20, 150),
      days: createIntegers(1, 5),
    }),
    { minLength: 8, maxLength: 12 },
  ),
  finalWaitDays: createIntegers(0, 750),
});

function getDateFromToday(dayCount) {
  return addDaysToDate(getDateInZone(server.clock.now(), 'UTC'), dayCount);
}

/** Returns what a history can do to a balance. A rule may refuse an action with 409. */
function createActions(fixture) {
  const { admin, employee, leaveType } = fixture;
  let lastRequest;

  async function submitRequest(member, { offsetDays, days }) {
    const response = await requestLeave(member, leaveType, {
      memberId: employee.id,
      startDate: getDateFromToday(offsetDays),
      endDate: getDateFromToday(offsetDays + days),
    });
    lastRequest = response.ok ? response.body : lastRequest;
    return response;
  }

  const changeRequest = (path, body) =>
    lastRequest && admin.post(`/leave-requests/${lastRequest.id}/${path}`, body);

  return {
    request: step => submitRequest(employee, step),
    book: step => submitRequest(admin, step),
    deny: () => lastRequest && decideLeave(admin, lastRequest, 'denied'),
    cancel: () => changeRequest('cancel'),
    shorten: () => changeRequest('shorten', { endDate: lastRequest?.startDate }),
    adjust: ({ days }) => adjustBalance(fixture, days - 1.75),
    changeRate: ({ days }) => updateLeaveType(fixture, { accrualDaysPerMonth: days / 3 }),
    open: ({ offsetDays, days }) =>
      postOpeningBalances(
        createAdminContext(server, fixture),
        [{ ...getAccountParams(fixture), days: days * 2 }],
        getDateFromToday(-Math.max(0, offsetDays)),
      ),
  };
}

/** Plays `history` in a new company. With `isReadMonthly`, the balance is read in every month. */
async function playHistory({ terms, steps, finalWaitDays }, { isReadMonthly = false } = {}) {
  server.clock.set(START_INSTANT);
  const fixture = await createAccrualFixture(server, terms);
  const actions = createActions(fixture);

  async function advanceClock(dayCount) {
    for (let remainingDays = dayCount; remainingDays > 0; remainingDays -= READ_INTERVAL_DAYS) {
      server.clock.advance(Math.min(remainingDays, READ_INTERVAL_DAYS) * DAY_MS);
      if (isReadMonthly) {
        await getAvailableDays(fixture);
      }
    }
  }

  for (const step of steps) {
    await advanceClock(step.waitDays);
    const result = await actions[step.action](step);
    assert.ok(!result?.error || result.status === 409, `${step.action} failed: ${result?.text}`);
  }
  await advanceClock(finalWaitDays);
  return fixture;
}

it('has a statement that sums to the balance, for any history', async () => {
  const property = fc.asyncProperty(historyArbitrary, async history => {
    const fixture = await playHistory(history);

    const entries = await listEntries(fixture);

    const expectedDays = await getAvailableDays(fixture);
    assert.equal(roundDays(sumBy(entries, entry => entry.days)), expectedDays);
    assert.equal(entries[0].availableDays, expectedDays);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('gives the same balance when read monthly or once at the end, for any history', async () => {
  async function getFinalBalance(history, options) {
    const { employee, leaveType } = await playHistory(history, options);
    return getBalance(employee, leaveType);
  }

  const property = fc.asyncProperty(historyArbitrary, async history => {
    const expectedBalance = await getFinalBalance(history, { isReadMonthly: true });

    assert.deepEqual(await getFinalBalance(history), expectedBalance);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('projects the balance that is later read on that date, for any history', async () => {
  const property = fc.asyncProperty(
    historyArbitrary,
    createIntegers(0, 365),
    async (history, dayCount) => {
      const fixture = await playHistory({ ...history, finalWaitDays: 0 });
      const params = { ...getAccountParams(fixture), date: getDateFromToday(dayCount) };

      const projection = await getBody(fixture.employee.get('/leave/projection', params));

      server.clock.advance(dayCount * DAY_MS);
      assert.equal(projection.availableDays, await getAvailableDays(fixture));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
