import { formatDate } from '@hourwell/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { EmptyView } from '../../../components/EmptyView';
import { ListSection } from '../../../components/ListSection';
import { ModalSheet } from '../../../components/ModalSheet';
import { PunchListItem } from '../../../components/PunchListItem';
import { useDayFormat } from '../../../hooks/useDayFormat';
import { useViewer } from '../../../queries/viewer';
import { DayArithmetic } from './DayArithmetic';

export function DaySheet({ timesheet: { memberId, canAddPunch }, day, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useViewer();
  const { formatLeave, formatShifts } = useDayFormat();
  const { date, shifts, leave, punches } = day;

  return (
    <ModalSheet
      title={formatDate(date, 'EEEE d MMMM')}
      subtitle={
        shifts.length > 0
          ? t('timesheets.shift', { times: formatShifts(shifts) })
          : t('timesheets.noShift')
      }
      onClose={onClose}
    >
      {leave.length > 0 ? (
        <Callout
          tone="info"
          icon="sun"
          title={t('timesheets.day.leave')}
          text={formatLeave(leave)}
        />
      ) : null}
      {day.unreviewedHours > 0 ? (
        <Callout
          tone="info"
          icon="clock"
          title={t('timesheets.unreviewedHours', { hours: day.unreviewedHours })}
          text={t('timesheets.day.proposal', { hours: day.proposedHours })}
        />
      ) : null}
      {punches.length > 0 ? (
        <ListSection title={t('timesheets.day.punches')}>
          {punches.map(punch => (
            <PunchListItem key={punch.id} punch={punch} />
          ))}
        </ListSection>
      ) : (
        <EmptyView icon="clock" title={t('timesheets.day.noPunches')} />
      )}
      {day.arithmetic.length > 0 ? <DayArithmetic day={day} /> : null}
      {canAddPunch && date <= today ? (
        <ActionButton
          variant="secondary"
          icon="plus"
          label={t('timesheets.day.addPunch')}
          onPress={() => navigation.navigate('PunchCorrection', { memberId, date })}
        />
      ) : null}
    </ModalSheet>
  );
}
