/**
 * Parses typed text with a decimal point or comma. Returns null when it is empty, and NaN when it
 * is no number or is ambiguous: "60,000" could be sixty or sixty thousand.
 */
export function parseNumberInput(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }

  const isDecimal = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText);
  const isAmbiguous = /^[+-]?[1-9]\d{0,2},\d{3}$/.test(trimmedText);
  return isDecimal && !isAmbiguous ? Number(trimmedText.replace(',', '.')) : NaN;
}
