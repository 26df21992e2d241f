import { formatDateRange, formatFullDateRange } from '@hourwell/domain/format';
import { useViewer } from '../../../queries/viewer';

/** Returns a function that formats a request's dates, with the year when it is not this year. */
export function useLeaveDatesFormatter() {
  const currentYear = useViewer().today.slice(0, 4);

  return ({ startDate, endDate }) => {
    const isCurrentYear = startDate.startsWith(currentYear) || endDate.startsWith(currentYear);
    return isCurrentYear
      ? formatDateRange(startDate, endDate)
      : formatFullDateRange(startDate, endDate);
  };
}
