import { execFileSync } from 'node:child_process';

const TIME_CASES = [
  {
    name: 'an evening in New York keeps its date',
    expression: "time.getDateInZone('2026-06-02T02:00:00Z', 'America/New_York')",
    expected: '2026-06-01',
  },
  {
    name: 'a zero offset is parsed',
    expression: "time.getTimeInZone('2026-01-15T09:00:00Z', 'Europe/London')",
    expected: '09:00',
  },
  {
    name: 'a positive offset keeps its minutes',
    expression: "time.getTimeInZone('2026-01-15T09:00:00Z', 'Asia/Kathmandu')",
    expected: '14:45',
  },
  {
    name: 'a negative offset keeps its minutes',
    expression: "time.getTimeInZone('2026-01-15T09:00:00Z', 'America/St_Johns')",
    expected: '05:30',
  },
  {
    name: 'a legacy zone name is accepted',
    expression: "time.getTimeInZone('2026-01-15T09:00:00Z', 'Asia/Calcutta')",
    expected: '14:30',
  },
  {
    name: 'a time that daylight saving skips moves forward',
    expression: "time.getInstantInZone('2026-03-08', '02:30', 'America/New_York')",
    expected: '2026-03-08T07:30:00.000Z',
  },
  {
    name: 'a time that daylight saving repeats resolves to its first occurrence',
    expression: "time.getInstantInZone('2026-11-01', '01:30', 'America/New_York')",
    expected: '2026-11-01T05:30:00.000Z',
  },
];

const MONEY_CASES = [
  { amount: 1815.4, currency: 'USD', expected: '$1,815.40' },
  { amount: -8.6, currency: 'EUR', expected: '-€8.60' },
  { amount: 21.1234, currency: 'GBP', expected: '£21.1234' },
  { amount: 50, currency: 'CHF', expected: 'CHF\u00a050.00' },
].map(({ amount, currency, expected }) => ({
  name: `${amount} ${currency} is formatted as ${expected}`,
  expression: `formatMoney(${amount}, '${currency}')`,
  expected,
}));

const CASES = [
  {
    name: "the engine's formatters are replaced",
    expression: '[Intl.DateTimeFormat.polyfilled, Intl.NumberFormat.polyfilled]',
    expected: [true, true],
  },
  ...TIME_CASES,
  ...MONEY_CASES,
];

// The polyfills are ES modules that replace globals, so they load in a process of their own.
function evaluateWithPolyfills(expressions) {
  const script = `
    import './src/native/polyfills.js';
    import { formatMoney } from '@hourwell/domain/format';
    import * as time from '@hourwell/domain/time';
    console.log(JSON.stringify([${expressions.join(', ')}]));
  `;
  const nodeArguments = ['--no-warnings', '--input-type=module', '--eval', script];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

describe('under the Intl polyfills', () => {
  let results;

  beforeAll(() => {
    results = evaluateWithPolyfills(CASES.map(({ expression }) => expression));
  });

  CASES.forEach(({ name, expected }, index) => {
    test(name, () => expect(results[index]).toEqual(expected));
  });
});
