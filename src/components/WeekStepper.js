import { formatDate, formatDateRange } from '@hourwell/domain/format';
import { addDaysToDate, getWeekRange } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../queries/viewer';
import { DateStepper } from './DateStepper';

/** Shows the week that contains `date`, and calls `onChange` with a date in another week. */
export function WeekStepper({ date, onChange }) {
  const { t } = useTranslation();
  const { org, today } = useViewer();
  const { from, to } = getWeekRange(date, org.weekStart);

  return (
    <DateStepper
      date={date}
      title={formatDateRange(from, to, 'd MMM')}
      caption={from <= today && today <= to ? t('common.thisWeek') : formatDate(to, 'yyyy')}
      previous={{ label: t('common.previousWeek'), date: addDaysToDate(date, -7) }}
      next={{ label: t('common.nextWeek'), date: addDaysToDate(date, 7) }}
      onChange={onChange}
    />
  );
}
