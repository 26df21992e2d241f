import { codeRequestSchema } from '@hourwell/domain/auth/schemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/form/FormPage';
import { EMAIL_INPUT_PROPS, FormTextInput } from '../../components/form/FormTextInput';
import { useApiForm } from '../../hooks/useApiForm';
import { useRequestCode } from '../../queries/auth';
import { useAdapters } from '../../stores/device';

export function EmailForm({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { SignInFooter } = useAdapters();
  const form = useApiForm({
    schema: codeRequestSchema,
    defaultValues: { email: initialEmail },
    mutation: useRequestCode(),
    onSuccess: (result, { email }) => onCodeSent(email.trim()),
  });

  return (
    <FormPage form={form} submitLabel={t('auth.sendCode')}>
      <AppText variant="title" role="heading">
        {t('auth.title')}
      </AppText>
      <AppText tone="neutral">{t('auth.intro')}</AppText>
      <FormTextInput
        {...EMAIL_INPUT_PROPS}
        form={form}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => form.submit()}
      />
      {SignInFooter ? <SignInFooter /> : null}
    </FormPage>
  );
}
