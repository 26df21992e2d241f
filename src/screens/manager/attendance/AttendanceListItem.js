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
  const { memberId, fullName, status } = item;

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
      <AttendanceWarnings item={item} date={date} />
    </ListItem>
  );
}

function AttendanceWarnings({ item: { minutesLate, punches }, date }) {
  const { t } = useTranslation();
  const { formatTimeOnDate } = useDayFormat();
  const delay = { hours: Math.floor(minutesLate / 60), minutes: minutesLate % 60 };

  const warnings = [
    minutesLate > 0 &&
      t(delay.hours > 0 ? 'attendance.hoursLate' : 'attendance.minutesLate', delay),
    ...punches.flatMap(({ inFlag, outFlag, deviceInAt, deviceOutAt, flags }) => [
      inFlag && t('attendance.deviceIn', { time: formatTimeOnDate(deviceInAt, date) }),
      outFlag && t('attendance.deviceOut', { time: formatTimeOnDate(deviceOutAt, date) }),
      flags.includes('long_session') && t('attendance.longSession'),
    ]),
  ].filter(Boolean);

  return warnings.map((warning, index) => (
    <AppText key={index} variant="detail" tone="warning">
      {warning}
    </AppText>
  ));
}
