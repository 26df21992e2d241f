import { useTranslation } from 'react-i18next';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useViewer } from '../../../queries/viewer';
import { usePayslipForm } from './usePayslipForm';

export function GrossAdjustmentSheet({ payslip, onClose }) {
  const { t } = useTranslation();
  const { currency } = useViewer().org;
  const form = usePayslipForm(payslip, {
    amountField: 'grossAdjustment',
    detailField: 'adjustmentReason',
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('payroll.adjust')}
      subtitle={payslip.fullName}
      submitLabel={t('payroll.saveAdjustment')}
      onClose={onClose}
    >
      <FormNumberInput
        form={form}
        name="grossAdjustment"
        label={t('payroll.amount', { currency })}
        hint={t('payroll.adjustmentHint')}
        isSigned
      />
      <FormTextInput
        form={form}
        name="adjustmentReason"
        label={t('payroll.reason')}
        hint={t('payroll.reasonHint')}
      />
    </FormSheet>
  );
}
