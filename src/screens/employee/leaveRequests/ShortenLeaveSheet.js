import { formatDateRange } from '@hourwell/domain/format';
import { shorteningSchema } from '@hourwell/domain/leaveRequests/schemas';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useShortenLeaveRequest } from '../../../queries/leaveRequests';
import { showToast } from '../../../utils/toast';

export function ShortenLeaveSheet({ request: { id, startDate, endDate }, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: shorteningSchema,
    defaultValues: { startDate, endDate, comment: '' },
    mutation: useShortenLeaveRequest(id),
    onSuccess({ days }) {
      showToast(t('leaveRequests.shortened', { days }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('leaveRequests.shortenTitle')}
      subtitle={formatDateRange(startDate, endDate)}
      submitLabel={t('leaveRequests.saveDates')}
      onClose={onClose}
    >
      <AppText>{t('leaveRequests.shortenConsequence')}</AppText>
      <FieldRow>
        <FormDateTimeInput form={form} name="startDate" label={t('leaveRequests.startDate')} />
        <FormDateTimeInput form={form} name="endDate" label={t('leaveRequests.endDate')} />
      </FieldRow>
      <FormTextInput form={form} name="comment" label={t('decision.comment')} />
    </FormSheet>
  );
}
