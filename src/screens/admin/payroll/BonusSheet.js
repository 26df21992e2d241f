import { useTranslation } from 'react-i18next';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { useViewer } from '../../../queries/viewer';
import { usePayslipForm } from './usePayslipForm';

export function BonusSheet({ payslip, onClose }) {
  const { t } = useTranslation();
  const { currency } = useViewer().org;
  const { fullName, bankRefMasked } = payslip;
  const form = usePayslipForm(payslip, {
    amountField: 'bonus',
    detailField: 'bonusDirectDeposit',
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('payslip.bonus')}
      subtitle={fullName}
      submitLabel={t('payroll.saveBonus')}
      onClose={onClose}
    >
      <FormNumberInput
        form={form}
        name="bonus"
        label={t('payroll.amount', { currency })}
        hint={t('payroll.bonusHint')}
      />
      <FormSwitch
        form={form}
        name="bonusDirectDeposit"
        label={t('payroll.directDeposit')}
        hint={
          bankRefMasked
            ? t('payroll.bankReference', { bankRefMasked })
            : t('payroll.noBankReference')
        }
      />
    </FormSheet>
  );
}
