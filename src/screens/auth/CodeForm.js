import { codeVerificationSchema } from '@hourwell/domain/auth/schemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/form/FormPage';
import { FormTextInput } from '../../components/form/FormTextInput';
import { ListItem } from '../../components/ListItem';
import { ListSection } from '../../components/ListSection';
import { useApiForm } from '../../hooks/useApiForm';
import { useRequestCode, useVerifyCode } from '../../queries/auth';
import { showErrorToast, showToast } from '../../utils/toast';

export function CodeForm({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = useApiForm({
    schema: codeVerificationSchema,
    defaultValues: { code: '' },
    buildInput: ({ code }) => ({ email, code }),
    mutation: useVerifyCode(),
  });

  function resendCode() {
    requestCode.mutate(
      { email },
      { onSuccess: () => showToast(t('auth.resent')), onError: showErrorToast },
    );
  }

  return (
    <FormPage form={form} submitLabel={t('auth.verify')}>
      <AppText variant="title" role="heading">
        {t('auth.codeTitle')}
      </AppText>
      <AppText tone="neutral">{t('auth.codeIntro', { email })}</AppText>
      <FormTextInput
        form={form}
        name="code"
        label={t('auth.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.submit()}
      />
      <ListSection>
        <ListItem
          icon="refresh-cw"
          title={t('auth.resend')}
          hasChevron={false}
          disabled={requestCode.isPending}
          onPress={resendCode}
        />
        <ListItem
          icon="mail"
          title={t('auth.changeEmail')}
          hasChevron={false}
          onPress={onChangeEmail}
        />
      </ListSection>
    </FormPage>
  );
}
