import { addMonthsToDate } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { DateStepper } from './DateStepper';

/** Shows `year`, a four-digit string, and calls `onChange` with another. */
export function YearStepper({ year, onChange }) {
  const { t } = useTranslation();
  const date = `${year}-01-01`;

  return (
    <DateStepper
      date={date}
      title={year}
      previous={{ label: t('common.previousYear'), date: addMonthsToDate(date, -12) }}
      next={{ label: t('common.nextYear'), date: addMonthsToDate(date, 12) }}
      onChange={selectedDate => onChange(selectedDate.slice(0, 4))}
    />
  );
}
