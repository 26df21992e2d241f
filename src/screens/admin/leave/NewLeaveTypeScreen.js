import { leaveTypeCreationSchema } from '@hourwell/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormPage } from '../../../components/form/FormPage';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCreateLeaveType } from '../../../queries/leave';
import { showToast } from '../../../utils/toast';

export function NewLeaveTypeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: leaveTypeCreationSchema,
    defaultValues: { name: '', paid: true, accrualDaysPerMonth: null, capDays: null },
    mutation: useCreateLeaveType(),
    onSuccess() {
      showToast(t('leave.typeAdded'));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('leave.addType')}>
      <FormTextInput form={form} name="name" label={t('leave.name')} />
      <FormNumberInput
        form={form}
        name="accrualDaysPerMonth"
        label={t('leave.accrualDaysPerMonth')}
      />
      <FormNumberInput form={form} name="capDays" label={t('leave.capDays')} />
      <FormSwitch form={form} name="paid" label={t('leave.paid')} />
    </FormPage>
  );
}
