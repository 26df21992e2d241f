import { formatDate, formatHours } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { HoursLabels } from '../../../components/HoursLabels';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useDayFormat } from '../../../hooks/useDayFormat';
import { useViewer } from '../../../queries/viewer';

export function DayListItem({ day, onPress }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const { formatActivity, formatLeave } = useDayFormat();
  const { date, hours, leave } = day;

  return (
    <ListItem
      title={date === today ? t('timesheets.todayTitle', { date }) : formatDate(date)}
      tone={date === today ? 'accent' : undefined}
      description={formatActivity(day)}
      right={<AppText variant={hours > 0 ? 'strong' : 'detail'}>{formatHours(hours)}</AppText>}
      onPress={onPress}
    >
      {leave.length > 0 ? <StatusLabel tone="info" label={formatLeave(leave)} /> : null}
      {day.missedShiftCount > 0 && day.unreviewedHours === 0 ? (
        <StatusLabel tone="danger" label={t('timesheets.missedShift')} />
      ) : null}
      <HoursLabels totals={day} />
    </ListItem>
  );
}
