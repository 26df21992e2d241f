import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useDeleteShift, useUpdateShift } from '../../../queries/shifts';
import { showErrorToast, showToast } from '../../../utils/toast';
import { ShiftFormSheet } from './ShiftFormSheet';

export function EditShiftSheet({ shift, fullName, onSaved, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const deletion = useDeleteShift(shift.id);
  const isDraft = shift.state === 'draft';

  function finishDeletion() {
    showToast(t('schedule.deleted'));
    onClose();
  }

  async function deleteShift() {
    const isConfirmed = await confirm({
      title: t('schedule.deleteTitle'),
      text: t(isDraft ? 'schedule.deleteDraftText' : 'schedule.deletePublishedText', { fullName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, { onSuccess: finishDeletion, onError: showErrorToast });
    }
  }

  return (
    <ShiftFormSheet
      title={t('schedule.editShift')}
      subtitle={t(isDraft ? 'schedule.draftHint' : 'schedule.publishedHint', { fullName })}
      shift={shift}
      fullName={fullName}
      mutation={useUpdateShift(shift.id)}
      secondaryAction={
        <ActionButton
          variant="danger"
          label={t('schedule.deleteShift')}
          isLoading={deletion.isPending}
          onPress={deleteShift}
        />
      }
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
