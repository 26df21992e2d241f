import { adjustmentSchema } from '@hourwell/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormPage } from '../../../components/form/FormPage';
import { FormSelect } from '../../../components/form/FormSelect';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAdjustBalance, useLeaveTypes } from '../../../queries/leave';
import { showToast } from '../../../utils/toast';

export function AdjustBalanceScreen({ navigation }) {
  const { t } = useTranslation();
  const leaveTypes = useLeaveTypes().data?.items ?? [];
  const form = useApiForm({
    schema: adjustmentSchema,
    defaultValues: { memberId: null, leaveTypeId: null, days: null, reason: '' },
    mutation: useAdjustBalance(),
    onSuccess() {
      showToast(t('leave.adjusted'));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('leave.adjust')}>
      <FormMemberSelect form={form} name="memberId" label={t('leave.member')} />
      <FormSelect
        form={form}
        name="leaveTypeId"
        label={t('leave.type')}
        options={leaveTypes.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormNumberInput
        form={form}
        name="days"
        label={t('leave.adjustmentDays')}
        hint={t('leave.adjustmentDaysHint')}
        isSigned
      />
      <FormTextInput form={form} name="reason" label={t('leave.reason')} multiline />
    </FormPage>
  );
}
