import { decisionSchema } from '@hourwell/domain/schemas';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../hooks/useApiForm';
import { showToast } from '../utils/toast';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { Callout } from './Callout';
import { FormFailure } from './form/FormFailure';
import { FormTextInput } from './form/FormTextInput';
import { ModalSheet } from './ModalSheet';

/** Returns `{ state, deciderName, comment }` when the request ended without this sheet. */
function findEarlierOutcome(request, { error, isPending, isSuccess }) {
  if (error?.code === 'already_decided') {
    return error.details;
  }
  const isOwnDecision = isPending || isSuccess;
  return request && request.state !== 'pending' && !isOwnDecision ? request : null;
}

/**
 * Approves or denies a request through `mutation`. `children` describe the request. An earlier
 * decision is shown when the server refuses this one, or at once given the optional live `request`.
 */
export function DecisionSheet({ title, subtitle, request, mutation, onClose, children }) {
  const { t } = useTranslation();
  const earlierOutcome = findEarlierOutcome(request, mutation);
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
    <ModalSheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={form.isDirty && !earlierOutcome}
      onClose={onClose}
    >
      {children}
      {earlierOutcome ? (
        <EarlierOutcome outcome={earlierOutcome} onClose={onClose} />
      ) : (
        <DecisionFields form={form} />
      )}
    </ModalSheet>
  );
}

function DecisionFields({ form }) {
  const { t } = useTranslation();

  return (
    <>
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
    </>
  );
}

function EarlierOutcome({ outcome: { state, deciderName, comment }, onClose }) {
  const { t } = useTranslation();

  return (
    <>
      <Callout
        tone="info"
        title={
          deciderName
            ? t(`decision.earlier.${state}`, { deciderName })
            : t('errors.already_decided', { state })
        }
        text={comment ? t('common.quote', { text: comment }) : undefined}
      />
      <ActionButton variant="secondary" label={t('common.done')} onPress={onClose} />
    </>
  );
}
