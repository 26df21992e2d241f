import { memberCreationSchema } from '@hourwell/domain/members/schemas';
import { ROLES } from '@hourwell/domain/permissions';
import { useTranslation } from 'react-i18next';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormPage } from '../../../components/form/FormPage';
import { FormSelect } from '../../../components/form/FormSelect';
import { EMAIL_INPUT_PROPS, FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useInviteMember } from '../../../queries/members';
import { showToast } from '../../../utils/toast';

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: memberCreationSchema,
    defaultValues: { fullName: '', email: '', role: 'employee', managerId: null },
    mutation: useInviteMember(),
    onSuccess({ email }) {
      showToast(t('members.invited', { email }));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('members.invite')}>
      <FormTextInput
        form={form}
        name="fullName"
        label={t('members.fullName')}
        autoCapitalize="words"
      />
      <FormTextInput {...EMAIL_INPUT_PROPS} form={form} name="email" label={t('members.email')} />
      <FormSelect
        form={form}
        name="role"
        label={t('members.role')}
        options={ROLES.map(role => ({ value: role, label: t(`roles.${role}`) }))}
      />
      <FormMemberSelect
        form={form}
        name="managerId"
        label={t('members.manager')}
        group="approvers"
        noneLabel={t('members.noManager')}
      />
    </FormPage>
  );
}
