import { decisionSchema } from '@hourwell/domain/schemas';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../hooks/useApiForm';
import { showToast } from '../utils/toast';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { FormFailure } from './form/FormFailure';
import { FormTextInput } from './form/FormTextInput';
import { ModalSheet } from './ModalSheet';

/** Approves or denies a request through `mutation`. `children` describe the request. */
export function DecisionSheet({ title, subtitle, mutation, onClose, children }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: decisionSchema,
    defaultValues: { comment: '' },
    mutation,
    onSuccess({ state }) {
      showToast(t(`decision.${state}`));
      onClose();
    },
  });

  return (
    <ModalSheet title={title} subtitle={subtitle} hasUnsavedInput={form.isDirty} onClose={onClose}>
      {children}
      <FormTextInput form={form} name="comment" label={t('decision.comment')} />
      <FormFailure form={form} />
      <ButtonRow>
        <ActionButton
          variant="danger"
          label={t('decision.deny')}
          disabled={form.isSubmitting}
          onPress={() => form.submit({ decision: 'denied' })}
        />
        <ActionButton
          label={t('decision.approve')}
          disabled={form.isSubmitting}
          onPress={() => form.submit({ decision: 'approved' })}
        />
      </ButtonRow>
    </ModalSheet>
  );
}
