import {
  calculatePeriodsPerYear,
  formatPeriodsPerYear,
  suggestNextPeriod,
} from '@hourwell/domain/payroll/periods';
import { periodCreationSchema } from '@hourwell/domain/payroll/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCreatePeriod } from '../../../queries/payroll';
import { useViewer } from '../../../queries/viewer';

export function NewPeriodSheet({ latestPeriod, onCreated, onClose }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const form = useApiForm({
    schema: periodCreationSchema,
    defaultValues: suggestNextPeriod(latestPeriod, today),
    mutation: useCreatePeriod(),
    onSuccess(period) {
      onClose();
      onCreated(period);
    },
  });
  const dates = periodCreationSchema.safeParse(useWatch({ control: form.control })).data;

  return (
    <FormSheet
      form={form}
      title={t('payroll.newPeriod')}
      submitLabel={t('payroll.createPeriod')}
      onClose={onClose}
    >
      <FieldRow>
        <FormDateTimeInput form={form} name="start" label={t('payroll.start')} />
        <FormDateTimeInput form={form} name="end" label={t('payroll.end')} />
      </FieldRow>
      {dates ? (
        <AppText variant="detail">
          {t('payroll.newPeriodHint', {
            periodsPerYear: formatPeriodsPerYear(calculatePeriodsPerYear(dates)),
          })}
        </AppText>
      ) : null}
    </FormSheet>
  );
}
