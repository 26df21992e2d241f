import { formatDuration } from '@hourwell/domain/format';
import { formatPeriodsPerYear } from '@hourwell/domain/payroll/periods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { AmountListItem } from './AmountListItem';

export function EarningsSection({ payslip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId, start, payType, grossAdjustment, adjustmentReason, gross } = payslip;
  const openTimesheet = () => navigation.navigate('Timesheet', { memberId, date: start });

  return (
    <ListSection
      title={t('payslip.earnings')}
      action={{ label: t('payslip.timesheet'), onPress: openTimesheet }}
    >
      {payType === 'hourly' ? (
        <HourlyLines payslip={payslip} onPress={openTimesheet} />
      ) : (
        <SalaryLine payslip={payslip} />
      )}
      {grossAdjustment === 0 ? null : (
        <AmountListItem
          title={t('payslip.adjustment')}
          description={adjustmentReason}
          amount={grossAdjustment}
        />
      )}
      <AmountListItem title={t('payslip.gross')} amount={gross} isTotal />
    </ListSection>
  );
}

function HourlyLines({ payslip, onPress }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { regularSeconds, overtimeSeconds, paidLeaveSeconds } = payslip;
  const getFactors = seconds => ({
    duration: formatDuration(seconds),
    rate: formatMoney(payslip.hourlyRate),
    multiplier: payslip.overtimeMultiplier,
  });

  return (
    <>
      <AmountListItem
        title={t('payslip.regular')}
        description={t('payslip.timeFormula', getFactors(regularSeconds))}
        amount={payslip.regularPay}
        onPress={onPress}
      />
      {overtimeSeconds > 0 ? (
        <AmountListItem
          title={t('payslip.overtime')}
          description={t('payslip.overtimeFormula', getFactors(overtimeSeconds))}
          amount={payslip.overtimePay}
          onPress={onPress}
        />
      ) : null}
      {paidLeaveSeconds > 0 ? (
        <AmountListItem
          title={t('payslip.paidLeave')}
          description={t('payslip.timeFormula', getFactors(paidLeaveSeconds))}
          amount={payslip.leavePay}
          onPress={onPress}
        />
      ) : null}
    </>
  );
}

function SalaryLine({ payslip: { annualSalary, periodsPerYear, salaryPay } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return (
    <AmountListItem
      title={t('payslip.salary')}
      description={t('payslip.salaryFormula', {
        salary: formatMoney(annualSalary),
        periodsPerYear: formatPeriodsPerYear(periodsPerYear),
      })}
      amount={salaryPay}
    />
  );
}
