import { parseNumberInput } from './numberInput';

it.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['0,583', 0.583],
  [' -2 ', -2],
  ['', null],
  ['60,000', NaN],
  ['1e3', NaN],
])('parses "%s" as %s', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});
