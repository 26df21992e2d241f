import { adjustmentSchema } from '@hourwell/domain/leave/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAdjustBalance } from '../../../queries/leave';
import { showToast } from '../../../utils/toast';

export function AdjustmentSheet({ balance, onClose }) {
  const { t } = useTranslation();
  const { memberId, leaveTypeId, availableDays } = balance;
  const form = useApiForm({
    schema: adjustmentSchema,
    defaultValues: { memberId, leaveTypeId, days: null, reason: '' },
    mutation: useAdjustBalance(),
    onSuccess() {
      showToast(t('leave.adjustment.saved'));
      onClose();
    },
  });
  const days = useWatch({ control: form.control, name: 'days' });
  const daysHint = Number.isFinite(days)
    ? t('leave.adjustment.result', { availableDays, resultDays: availableDays + days })
    : t('leave.adjustment.daysHint');

  return (
    <FormSheet
      form={form}
      title={t('leave.adjustment.title')}
      subtitle={t('leave.account', balance)}
      submitLabel={t('leave.adjustment.submit')}
      onClose={onClose}
    >
      <FormNumberInput
        form={form}
        name="days"
        label={t('leave.adjustment.days')}
        hint={daysHint}
        isSigned
      />
      <FormTextInput
        form={form}
        name="reason"
        label={t('leave.adjustment.reason')}
        hint={t('leave.adjustment.reasonHint', balance)}
      />
    </FormSheet>
  );
}
