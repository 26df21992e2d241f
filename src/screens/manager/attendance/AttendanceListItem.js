import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useDayFormat } from '../../../hooks/useDayFormat';

const TONE_BY_STATUS = {
  punched_in: 'success',
  late: 'warning',
  absent: 'danger',
  on_leave: 'info',
};

export function AttendanceListItem({ item, date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatActivity, formatLeave } = useDayFormat();
  const { memberId, fullName, status, minutesLate } = item;
  const delay = { hours: Math.floor(minutesLate / 60), minutes: minutesLate % 60 };

  return (
    <ListItem
      title={fullName}
      description={
        status === 'on_leave' ? formatLeave(item.leave) : formatActivity({ ...item, date })
      }
      left={<InitialsAvatar name={fullName} />}
      right={
        <StatusLabel tone={TONE_BY_STATUS[status]} label={t(`attendance.statuses.${status}`)} />
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Timesheet', { memberId, date })}
    >
      {minutesLate > 0 ? (
        <AppText variant="detail" tone="warning">
          {t(delay.hours > 0 ? 'attendance.hoursLate' : 'attendance.minutesLate', delay)}
        </AppText>
      ) : null}
      {item.punches.some(punch => punch.flags.includes('long_session')) ? (
        <AppText variant="detail" tone="warning">
          {t('corrections.flags.long_session')}
        </AppText>
      ) : null}
    </ListItem>
  );
}
