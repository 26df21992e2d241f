import { leaveRequestSchema } from '@hourwell/domain/leaveRequests/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormPage } from '../../../components/form/FormPage';
import { QueryView } from '../../../components/QueryView';
import { useApiForm } from '../../../hooks/useApiForm';
import { useDateParam } from '../../../hooks/useDateParam';
import { getErrorText } from '../../../i18n/errorText';
import { useLeavePreview, useSubmitLeaveRequest } from '../../../queries/leaveRequests';
import { useIsOnline } from '../../../stores/device';
import { showToast } from '../../../utils/toast';
import { LeaveFields } from './LeaveFields';
import { LeavePreview } from './LeavePreview';

function describeRefusal(t, refusal) {
  const { availableOn } = refusal.details;
  const text = getErrorText(refusal);
  return availableOn ? `${text} ${t('leaveRequests.availableOn', { date: availableOn })}` : text;
}

/** `memberChoice` is 'none' (the viewer's own leave), 'optional' or 'required'. */
export function LeaveForm({ leaveTypes, initialTypeId, memberChoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [date] = useDateParam();

  function buildInput({ memberId, ...values }) {
    return memberId || memberChoice === 'required' ? { ...values, memberId } : values;
  }

  const form = useApiForm({
    schema: leaveRequestSchema,
    defaultValues: {
      memberId: null,
      leaveTypeId: initialTypeId,
      startDate: date,
      endDate: date,
      halfDay: false,
      halfDayPart: 'am',
      reason: '',
    },
    buildInput,
    mutation: useSubmitLeaveRequest(),
    onSuccess({ state }) {
      showToast(t(state === 'approved' ? 'leaveRequests.recorded' : 'leaveRequests.submitted'));
      navigation.goBack();
    },
  });

  const values = form.watch();
  const { reason, ...previewParams } = buildInput(values);
  const isComplete = leaveRequestSchema.safeParse(previewParams).success;
  // A preview fetched during the submission would report an overlap with the new request itself.
  const previewQuery = useLeavePreview(previewParams, {
    enabled: isComplete && !form.isSubmitting,
  });
  const refusal = previewQuery.isPlaceholderData ? null : previewQuery.data?.refusal;
  const isRecording = 'memberId' in previewParams;

  return (
    <FormPage
      form={form}
      submitLabel={t(isRecording ? 'screens.RecordLeave' : 'leaveRequests.submit')}
      blockedReason={isOnline ? refusal && describeRefusal(t, refusal) : t('errors.offline')}
    >
      {memberChoice === 'none' ? null : (
        <FormMemberSelect
          form={form}
          name="memberId"
          label={t('leaveRequests.member')}
          group="managed"
          noneLabel={memberChoice === 'optional' ? t('leaveRequests.myself') : undefined}
        />
      )}
      <LeaveFields
        form={form}
        values={values}
        leaveTypes={leaveTypes}
        isMemberMissing={isRecording && !values.memberId}
      />
      {isComplete && isOnline ? (
        <QueryView query={previewQuery}>{preview => <LeavePreview preview={preview} />}</QueryView>
      ) : null}
    </FormPage>
  );
}
