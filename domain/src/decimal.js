import Big from 'big.js';

/** Rounds half away from zero in decimal arithmetic, so 1.005 becomes 1.01. Never returns -0. */
export function roundDecimal(value, decimalCount) {
  return new Big(value).round(decimalCount, Big.roundHalfUp).toNumber() || 0;
}
