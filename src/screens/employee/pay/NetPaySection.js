import { negateMoney } from '@hourwell/domain/payroll/money';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { AmountListItem } from './AmountListItem';

export function NetPaySection({ payslip }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { gross, tax, disability, bonus, bonusDirectDeposit, net } = payslip;
  const describeRate = ratePct => t('payslip.rateFormula', { ratePct, gross: formatMoney(gross) });

  return (
    <ListSection
      title={t(bonus > 0 ? 'payslip.deductionsAndBonus' : 'payslip.deductions')}
      note={t('payslip.statementOnly')}
    >
      <AmountListItem
        title={t('payslip.tax')}
        description={describeRate(payslip.taxRatePct)}
        amount={negateMoney(tax)}
      />
      <AmountListItem
        title={t('payslip.disability')}
        description={describeRate(payslip.disabilityRatePct)}
        amount={negateMoney(disability)}
      />
      {bonus > 0 ? (
        <AmountListItem
          title={t('payslip.bonus')}
          description={t(bonusDirectDeposit ? 'payslip.directDeposit' : 'payslip.noDirectDeposit')}
          amount={bonus}
        />
      ) : null}
      <AmountListItem title={t('payslip.net')} amount={net} isTotal />
    </ListSection>
  );
}
