import { formatDays } from '@hourwell/domain/format';
import { leaveRequestSchema } from '@hourwell/domain/leaveRequests/schemas';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormPage } from '../../../components/form/FormPage';
import { FormSelect } from '../../../components/form/FormSelect';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useMemberBalances } from '../../../queries/leave';
import { useSubmitLeaveRequest } from '../../../queries/leaveRequests';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';

export function ApplyLeaveScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, today } = useViewer();
  const balances = useMemberBalances(member.id).data?.items ?? [];
  const form = useApiForm({
    schema: leaveRequestSchema,
    defaultValues: {
      leaveTypeId: null,
      startDate: today,
      endDate: today,
      halfDay: false,
      reason: '',
    },
    mutation: useSubmitLeaveRequest(),
    onSuccess() {
      showToast(t('leaveRequests.submitted'));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('leaveRequests.submit')}>
      <FormSelect
        form={form}
        name="leaveTypeId"
        label={t('leave.type')}
        options={balances.map(balance => ({
          value: balance.leaveTypeId,
          label: balance.leaveTypeName,
          description: balance.requiresBalance ? formatDays(balance.availableDays) : undefined,
        }))}
      />
      <FieldRow>
        <FormDateTimeInput form={form} name="startDate" label={t('leaveRequests.startDate')} />
        <FormDateTimeInput form={form} name="endDate" label={t('leaveRequests.endDate')} />
      </FieldRow>
      <FormSwitch form={form} name="halfDay" label={t('leaveRequests.halfDay')} />
      <FormTextInput form={form} name="reason" label={t('leaveRequests.reason')} multiline />
    </FormPage>
  );
}
