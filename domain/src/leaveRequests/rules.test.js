import assert from 'node:assert/strict';
import { it } from 'node:test';
import { areRequestsOverlapping, isShorterRange } from './rules.js';

const [MON, TUE, WED] = ['2026-06-08', '2026-06-09', '2026-06-10'];

function buildRequest([startDate, endDate, halfDayPart = null]) {
  const chargedDates = [{ date: endDate, days: halfDayPart ? 0.5 : 1 }];
  return { startDate, endDate, halfDayPart, chargedDates };
}

for (const [name, first, second, expected] of [
  ['consecutive ranges', [MON, TUE], [WED, WED], false],
  ['ranges that share a date', [MON, TUE], [TUE, WED], true],
  ['the two halves of one date', [MON, TUE, 'am'], [TUE, TUE, 'pm'], false],
  ['the same half twice', [TUE, TUE, 'am'], [TUE, TUE, 'am'], true],
  ['a half and a whole day', [TUE, TUE, 'am'], [TUE, TUE], true],
  ['opposite halves of different dates', [MON, TUE, 'am'], [MON, MON, 'pm'], true],
]) {
  it(`finds ${expected ? 'an' : 'no'} overlap between ${name}`, () => {
    assert.equal(areRequestsOverlapping(buildRequest(first), buildRequest(second)), expected);
  });
}

for (const [name, range, expected] of [
  ['an earlier end', [TUE, TUE], true],
  ['a later start', [WED, WED], true],
  ['the same dates', [TUE, WED], false],
  ['a date outside the request', [MON, MON], false],
  ['an end before the start', [WED, TUE], false],
]) {
  it(`${expected ? 'accepts' : 'refuses'} ${name} as a shorter range`, () => {
    assert.equal(isShorterRange(buildRequest(range), buildRequest([TUE, WED])), expected);
  });
}
