import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { useDeleteShift, useUpdateShift } from '../../../queries/shifts';
import { ShiftFormSheet } from './ShiftFormSheet';

export function EditShiftSheet({ shift, fullName, onSaved, onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteShift(shift.id);
  const isDraft = shift.state === 'draft';

  return (
    <ShiftFormSheet
      title={t('schedule.editShift')}
      subtitle={t(isDraft ? 'schedule.draftHint' : 'schedule.publishedHint', { fullName })}
      shift={shift}
      fullName={fullName}
      mutation={useUpdateShift(shift.id)}
      secondaryAction={
        <DestructiveButton
          label={t('schedule.deleteShift')}
          confirmation={{
            title: t('schedule.deleteTitle'),
            text: t(isDraft ? 'schedule.deleteDraftText' : 'schedule.deletePublishedText', {
              fullName,
            }),
            confirmLabel: t('common.delete'),
          }}
          mutation={deletion}
          successText={t('schedule.deleted')}
          onSuccess={onClose}
        />
      }
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
