import { formatDateRange } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';

export const ABSENCE_TONES = { approved: 'info', pending: 'warning' };

/** The absence of a teammate has no id. */
export function getAbsenceKey({ memberId, startDate, halfDayPart }) {
  return `${memberId}:${startDate}:${halfDayPart}`;
}

export function AbsenceItem({ absence, onPress }) {
  const { t } = useTranslation();
  const { fullName, state, startDate, endDate, halfDayPart, leaveTypeName } = absence;
  const details = [
    formatDateRange(startDate, endDate, 'd MMM'),
    halfDayPart && startDate === endDate && t(`leaveRequests.halfDayParts.${halfDayPart}`),
    leaveTypeName,
  ];

  return (
    <ListItem
      title={fullName}
      description={details.filter(Boolean).join(', ')}
      left={<InitialsAvatar name={fullName} />}
      right={<StatusLabel tone={ABSENCE_TONES[state]} label={t(`leaveCalendar.states.${state}`)} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
