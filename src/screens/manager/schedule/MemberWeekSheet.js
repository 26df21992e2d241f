import { formatDateRange } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { WeekAgenda } from '../../employee/schedule/WeekAgenda';

export function MemberWeekSheet({ week, memberWeek, onAdd, onClose }) {
  const { t } = useTranslation();

  return (
    <ModalSheet
      title={memberWeek.fullName}
      subtitle={formatDateRange(week.from, week.to)}
      onClose={onClose}
    >
      {memberWeek.isEditable ? (
        <ActionButton variant="secondary" label={t('schedule.addShift')} onPress={onAdd} />
      ) : null}
      <WeekAgenda memberWeek={memberWeek} />
    </ModalSheet>
  );
}
