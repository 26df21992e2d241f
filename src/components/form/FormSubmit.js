import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { FormFailure } from './FormFailure';

/** The submit button. `blockedReason` disables it and is shown right above it. */
export function FormSubmit({ form, label, blockedReason, variant }) {
  const { t } = useTranslation();

  return (
    <>
      {blockedReason ? (
        <Callout tone="warning" icon="alert-circle" text={blockedReason} />
      ) : (
        <FormFailure form={form} />
      )}
      <ActionButton
        variant={variant}
        label={form.failure?.isRetryable ? t('common.retry') : label}
        disabled={Boolean(blockedReason)}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
