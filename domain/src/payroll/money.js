// Amounts are passed as numbers with 2 decimals. All arithmetic on them is decimal.
import Big from 'big.js';
import { roundDecimal } from '../decimal.js';
import { SECONDS_PER_HOUR } from '../time.js';

const DECIMAL_COUNT = 2;

// A separate constructor, whose division rounds at the cent instead of the 20th decimal.
const Money = Big();
Money.DP = DECIMAL_COUNT;
Money.RM = Big.roundHalfUp;

export function roundMoney(amount) {
  return roundDecimal(amount, DECIMAL_COUNT);
}

/** Unlike the unary minus, never returns -0, which is displayed with a sign. */
export function negateMoney(amount) {
  return roundMoney(-amount);
}

export function sumMoney(amounts) {
  return roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function divideMoney(amount, divisor) {
  return roundMoney(new Money(amount).div(divisor));
}

export function calculatePercentage(amount, ratePct) {
  return divideMoney(new Big(amount).times(ratePct), 100);
}

/** Divides last, because most durations have no finite decimal form in hours. */
export function calculateTimePay(seconds, hourlyRate, multiplier = 1) {
  return divideMoney(new Big(hourlyRate).times(multiplier).times(seconds), SECONDS_PER_HOUR);
}
