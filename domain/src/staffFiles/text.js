// The CSV writer puts an apostrophe before text that a spreadsheet would run as a formula.
const ESCAPED_FORMULA = /^'+[=+\-@]/;

/** Removes the differences that a spreadsheet does not show. */
export function normalizeText(text) {
  return text.normalize('NFC').replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}

/** Returns the key by which the names of people and teams match. */
export function getNameKey(name) {
  // As in PostgreSQL's index of team names, "İ" equals "i", and "Σ" always equals "σ".
  return normalizeText(name).replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ');
}

/** Returns the key by which headers and keywords match: "E-Mail" and "e_mail" give "email". */
export function getKeywordKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function unescapeFormula(text) {
  return ESCAPED_FORMULA.test(text) ? text.slice(1) : text;
}

/** Doubles a leading apostrophe that `unescapeFormula` would otherwise remove. */
export function escapeApostrophe(text) {
  return ESCAPED_FORMULA.test(text) ? `'${text}` : text;
}
