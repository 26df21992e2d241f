import { tapSchema } from '@hourwell/domain/punches/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useConfirmedTap } from './useConfirmedTap';

const notedTapSchema = tapSchema.pick({ kind: true, note: true });

export function PunchNoteSheet({ kind, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: notedTapSchema,
    defaultValues: { kind, note: '' },
    mutation: useConfirmedTap(onClose),
  });

  return (
    <FormSheet
      title={t('punches.noteTitle')}
      form={form}
      submitLabel={t(`punches.actionWithNote.${kind}`)}
      submitVariant={kind === 'in' ? 'primary' : 'dark'}
      onClose={onClose}
    >
      <FormTextInput
        form={form}
        name="note"
        label={t('punches.note')}
        hint={t('punches.noteHint')}
        multiline
      />
    </FormSheet>
  );
}
