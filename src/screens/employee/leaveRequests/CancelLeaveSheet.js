import { formatDateRange } from '@hourwell/domain/format';
import { cancellationSchema } from '@hourwell/domain/leaveRequests/schemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCancelLeaveRequest } from '../../../queries/leaveRequests';
import { showToast } from '../../../utils/toast';

export function CancelLeaveSheet({ request, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: cancellationSchema,
    defaultValues: { comment: '' },
    mutation: useCancelLeaveRequest(request.id),
    onSuccess() {
      showToast(t('leaveRequests.cancelled'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('leaveRequests.cancelTitle')}
      subtitle={formatDateRange(request.startDate, request.endDate)}
      submitLabel={t('leaveRequests.confirmCancel')}
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText>{t('leaveRequests.cancelConsequence', { days: request.days })}</AppText>
      <FormTextInput form={form} name="comment" label={t('decision.comment')} />
    </FormSheet>
  );
}
