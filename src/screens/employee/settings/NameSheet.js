import { ownProfileSchema } from '@hourwell/domain/members/ownProfile';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useUpdateOwnProfile } from '../../../queries/settings';
import { showToast } from '../../../utils/toast';

export function NameSheet({ fullName, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: ownProfileSchema,
    defaultValues: { fullName },
    mutation: useUpdateOwnProfile(),
    onSuccess() {
      showToast(t('settings.nameSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.editName')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormTextInput
        form={form}
        name="fullName"
        label={t('auth.fullName')}
        hint={t('settings.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormSheet>
  );
}
