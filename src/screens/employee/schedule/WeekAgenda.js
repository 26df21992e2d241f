import { formatDate, formatHours } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { EmptyView } from '../../../components/EmptyView';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { StatusLabel } from '../../../components/StatusLabel';
import { useScheduleText } from './useScheduleText';

/** Lists one member's shifts, which add up to their scheduled hours, and then their leave. */
export function WeekAgenda({ memberWeek, emptyHint, onShiftPress }) {
  const { t } = useTranslation();
  const { describeLeave } = useScheduleText();
  const { shifts, leaveDates, scheduledHours } = memberWeek;

  return (
    <>
      {shifts.length > 0 ? (
        <ListSection
          title={t('schedule.scheduledHours', { hours: scheduledHours })}
          note={t('schedule.hoursNote')}
        >
          {shifts.map(shift => (
            <ShiftListItem
              key={shift.id}
              shift={shift}
              onPress={onShiftPress && (() => onShiftPress(shift))}
            />
          ))}
        </ListSection>
      ) : (
        <EmptyView icon="calendar" title={t('schedule.noShifts')} text={emptyHint} />
      )}
      {leaveDates.length > 0 ? (
        <ListSection title={t('schedule.leave.title')}>
          {leaveDates.map(leave => (
            <ListItem
              key={`${leave.leaveRequestId}/${leave.date}`}
              title={formatDate(leave.date)}
              description={describeLeave(leave)}
              right={<RequestStateLabel state={leave.state} />}
            />
          ))}
        </ListSection>
      ) : null}
    </>
  );
}

function ShiftListItem({ shift, onPress }) {
  const { t } = useTranslation();
  const { formatShiftTimes, describeShift } = useScheduleText();
  const description = describeShift(shift);

  return (
    <ListItem title={formatDate(shift.date)} value={formatHours(shift.hours)} onPress={onPress}>
      <AppText>{formatShiftTimes(shift)}</AppText>
      {description ? <AppText variant="detail">{description}</AppText> : null}
      {shift.state === 'draft' ? <StatusLabel tone="warning" label={t('schedule.draft')} /> : null}
    </ListItem>
  );
}
