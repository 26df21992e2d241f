import { getPunchHours } from '@hourwell/domain/punches/corrections';
import { getWorkStart } from '@hourwell/domain/punches/forgottenPunch';
import { forgottenPunchOutSchema } from '@hourwell/domain/punches/schemas';
import { getInitialEntry, getOutInstant } from '@hourwell/domain/punches/timeEntry';
import { useTranslation } from 'react-i18next';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFormat } from '../../../hooks/useFormat';
import { useCloseForgottenPunch } from '../../../queries/punches';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';

export function ForgottenPunchSheet({ punch, shift, now, onClose }) {
  const { t } = useTranslation();
  const { timezone } = useViewer().org;
  const { formatDateTime, formatInstantDate } = useFormat();
  const inAt = getWorkStart(punch);
  const form = useApiForm({
    schema: forgottenPunchOutSchema,
    defaultValues: {
      outTime: getInitialEntry({ inAt, outAt: shift?.end }, now, timezone).outTime,
      reason: t('corrections.forgotten.defaultReason'),
    },
    buildInput: ({ outTime, reason }) => ({
      outAt: getOutInstant(inAt, outTime, timezone).toISOString(),
      reason,
    }),
    mutation: useCloseForgottenPunch(punch.id),
    onSuccess() {
      showToast(t('corrections.forgotten.done'));
      onClose();
    },
  });
  const outAt = getOutInstant(inAt, form.watch('outTime'), timezone);

  return (
    <FormSheet
      form={form}
      title={t('corrections.forgotten.question')}
      subtitle={t('corrections.forgotten.text', { time: formatDateTime(inAt) })}
      submitLabel={t('corrections.forgotten.submit')}
      onClose={onClose}
    >
      <FormDateTimeInput
        form={form}
        name="outTime"
        mode="time"
        label={t('corrections.forgotten.outTime')}
        hint={t('corrections.forgotten.outHint', {
          date: formatInstantDate(outAt),
          hours: getPunchHours({ inAt, outAt }),
        })}
      />
      <FormTextInput
        form={form}
        name="reason"
        label={t('corrections.reason')}
        hint={t('corrections.forgotten.hint')}
      />
      <TimeZoneNote />
    </FormSheet>
  );
}
