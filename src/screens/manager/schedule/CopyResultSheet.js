import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { ModalSheet } from '../../../components/ModalSheet';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';

export function CopyResultSheet({ result, onClose }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  const { createdCount, skippedCount, skippedShifts } = result;
  const unlistedCount = skippedCount - skippedShifts.length;

  return (
    <ModalSheet title={t('schedule.copiedCount', { count: createdCount })} onClose={onClose}>
      <ListSection
        title={t('schedule.skippedCount', { count: skippedCount })}
        note={unlistedCount > 0 ? t('schedule.moreSkipped', { count: unlistedCount }) : undefined}
      >
        {skippedShifts.map(({ memberId, fullName, date, start, end, reason }) => (
          <ListItem
            key={`${memberId}/${start}`}
            title={fullName}
            description={`${formatDate(date)}, ${formatTimeRange(start, end)}`}
          >
            <StatusLabel tone="warning" label={t(`schedule.skipReasons.${reason}`)} />
          </ListItem>
        ))}
      </ListSection>
      <ActionButton label={t('common.done')} onPress={onClose} />
    </ModalSheet>
  );
}
