import { getProposedTimes } from '@hourwell/domain/punches/flags';
import { bulkReviewSchema } from '@hourwell/domain/punches/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useApiForm } from '../../../hooks/useApiForm';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { useAcceptLateSyncs } from '../../../queries/punchReviews';
import { showToast } from '../../../utils/toast';

export function BulkAcceptSheet({ punches, onClose }) {
  const { t } = useTranslation();
  const { appendHoursEffect, formatDatedPunchTimes } = usePunchFormat();
  const form = useApiForm({
    schema: bulkReviewSchema,
    defaultValues: { punchIds: punches.map(punch => punch.id) },
    mutation: useAcceptLateSyncs(),
    onSuccess({ acceptedCount, skipped }) {
      showToast(
        skipped.length > 0
          ? t('punchReview.partlyAccepted', { acceptedCount, count: skipped.length })
          : t('punchReview.accepted', { count: acceptedCount }),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('punchReview.acceptAll', { count: punches.length })}
      subtitle={t('punchReview.acceptAllHint')}
      submitLabel={t('punchReview.useDeviceTime')}
      onClose={onClose}
    >
      <ListSection>
        {punches.map(punch => (
          <ListItem
            key={punch.id}
            title={punch.fullName}
            description={appendHoursEffect(
              formatDatedPunchTimes(getProposedTimes(punch)),
              punch.hoursEffect,
            )}
          />
        ))}
      </ListSection>
    </FormSheet>
  );
}
