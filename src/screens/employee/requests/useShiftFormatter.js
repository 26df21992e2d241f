import { useFormat } from '../../../hooks/useFormat';

/** Returns a function that formats the date and times of `{ start, end }`. */
export function useShiftFormatter() {
  const { formatInstantDate, formatTimeRange } = useFormat();
  return ({ start, end }) => `${formatInstantDate(start)}, ${formatTimeRange(start, end)}`;
}
