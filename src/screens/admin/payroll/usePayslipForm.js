import { payslipEntriesSchema } from '@hourwell/domain/payroll/schemas';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { useUpdatePayslip } from '../../../queries/payroll';
import { showToast } from '../../../utils/toast';

/** Returns the form for an amount of `payslip` and its accompanying field. An empty amount is 0. */
export function usePayslipForm(payslip, { amountField, detailField, onSaved }) {
  const { t } = useTranslation();

  return useApiForm({
    schema: payslipEntriesSchema,
    defaultValues: {
      [amountField]: payslip[amountField] || null,
      [detailField]: payslip[detailField],
    },
    buildInput: values => ({ ...values, [amountField]: values[amountField] ?? 0 }),
    mutation: useUpdatePayslip(payslip.id),
    onSuccess() {
      showToast(t('payroll.payslipSaved'));
      onSaved();
    },
  });
}
