import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';

export function PayeeListItem({ payslip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { id, fullName, payType, bonus, grossAdjustment, net } = payslip;
  const hours = payslip.regularHours + payslip.overtimeHours + payslip.paidLeaveHours;

  return (
    <ListItem
      title={fullName}
      description={payType === 'hourly' ? t('payroll.paidHours', { hours }) : t('payslip.salary')}
      left={<InitialsAvatar name={fullName} />}
      right={<AppText variant="strong">{formatMoney(net)}</AppText>}
      hasChevron={false}
      onPress={() => navigation.navigate('Payslip', { id })}
    >
      {bonus > 0 ? (
        <StatusLabel tone="neutral" label={t('payroll.hasBonus', { amount: formatMoney(bonus) })} />
      ) : null}
      {grossAdjustment === 0 ? null : (
        <StatusLabel tone="neutral" label={t('payroll.isAdjusted')} />
      )}
    </ListItem>
  );
}
