import { usePunchFormat } from '../../../hooks/usePunchFormat';

/** Returns a function that formats `{ start, end }` like the punches that it is listed with. */
export function useShiftFormatter() {
  const { formatDatedPunchTimes } = usePunchFormat();
  return ({ start, end }) => formatDatedPunchTimes({ inAt: start, outAt: end });
}
