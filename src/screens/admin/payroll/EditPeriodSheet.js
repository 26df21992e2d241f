import { formatPeriod } from '@hourwell/domain/payroll/periods';
import { periodUpdateSchema } from '@hourwell/domain/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useDeletePeriod, useUpdatePeriod } from '../../../queries/payroll';
import { showToast } from '../../../utils/toast';

export function EditPeriodSheet({ period, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeletePeriod(period.id);
  const form = useApiForm({
    schema: periodUpdateSchema,
    defaultValues: { periodsPerYear: period.periodsPerYear },
    mutation: useUpdatePeriod(period.id),
    onSuccess() {
      showToast(t('payroll.periodSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('payroll.editPeriod')}
      subtitle={formatPeriod(period)}
      submitLabel={t('common.save')}
      secondaryAction={
        <DestructiveButton
          label={t('payroll.delete')}
          confirmation={{
            title: t('payroll.deleteTitle'),
            text: t('payroll.deleteText'),
            confirmLabel: t('common.delete'),
          }}
          mutation={deletion}
          successText={t('payroll.deleted')}
          onSuccess={() => navigation.popTo('Payroll')}
        />
      }
      onClose={onClose}
    >
      <FormNumberInput
        form={form}
        name="periodsPerYear"
        label={t('payroll.periodsPerYear')}
        hint={t('payroll.periodsPerYearHint')}
      />
    </FormSheet>
  );
}
