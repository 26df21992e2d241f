const UNIT_SYMBOL = /^\p{Sc} ?| ?(\p{Sc}|%)$/gu;

// Groups of two digits before the last group are the Indian style: 12,00,000.
const NOTATIONS = [
  {
    decimalMark: '.',
    pattern: /^[+-]?(\d*|[1-9]\d{0,2}([, '’]\d{2,3})*[, '’]\d{3})(\.\d*)?(e[+-]?\d+)?$/i,
    groupMark: /[, '’]/g,
  },
  {
    decimalMark: ',',
    pattern: /^[+-]?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
    groupMark: /[. '’]/g,
  },
];

/** Returns `{ decimalMark, value }` for each notation in which `text` is a number. */
export function listNumberReadings(text) {
  const digits = text.normalize('NFKC').replace(UNIT_SYMBOL, '').replace('−', '-');

  return NOTATIONS.filter(({ pattern }) => pattern.test(digits))
    .map(({ decimalMark, groupMark }) => ({
      decimalMark,
      value: Number.parseFloat(digits.replace(groupMark, '').replace(decimalMark, '.')),
    }))
    .filter(({ value }) => Number.isFinite(value));
}

/** Returns the decimal mark of the first of `texts` that is a number in only one notation. */
export function inferDecimalMark(texts) {
  const text = texts.find(candidate => listNumberReadings(candidate).length === 1);
  return text && listNumberReadings(text)[0].decimalMark;
}
