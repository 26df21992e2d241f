import { policySchema } from '@hourwell/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormPage } from '../../../components/form/FormPage';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { PlaceholderPage } from '../../../components/PlaceholderPage';
import { useApiForm } from '../../../hooks/useApiForm';
import { usePolicy, useSavePolicy } from '../../../queries/leave';
import { typography } from '../../../theme/tokens';
import { showToast } from '../../../utils/toast';

export function EditPolicyScreen({ navigation }) {
  const policyQuery = usePolicy();

  if (!policyQuery.data) {
    return <PlaceholderPage query={policyQuery} />;
  }
  return <PolicyForm policy={policyQuery.data} onSaved={navigation.goBack} />;
}

function PolicyForm({ policy, onSaved }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: policySchema,
    defaultValues: { text: policy.text },
    mutation: useSavePolicy(),
    onSuccess() {
      showToast(t('leave.policy.saved'));
      onSaved();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('common.save')}>
      <FormTextInput
        form={form}
        name="text"
        label={t('leave.policy.text')}
        hint={t('leave.policy.textHint')}
        style={styles.input}
        multiline
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  input: { height: 300, fontSize: typography.body.fontSize },
});
