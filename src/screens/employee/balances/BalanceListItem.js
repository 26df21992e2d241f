import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { describeBalance } from './balanceText';
import { useOpenStatement } from './useOpenStatement';

/** Says that a balance is at its cap or about to lose days. Renders nothing otherwise. */
export function BalanceStatus({ balance: { isAtCap, upcomingLoss } }) {
  const { t } = useTranslation();

  if (upcomingLoss?.cause === 'expiry') {
    return <StatusLabel tone="warning" label={t('leave.status.expiring')} />;
  }
  if (isAtCap) {
    return <StatusLabel tone="warning" label={t('leave.status.atCap')} />;
  }
  return upcomingLoss ? <StatusLabel tone="warning" label={t('leave.status.nearCap')} /> : null;
}

/** A balance as a row that opens its statement. */
export function BalanceListItem({ balance, ...listItemProps }) {
  const { t } = useTranslation();
  const openStatement = useOpenStatement();

  return (
    <ListItem
      title={balance.leaveTypeName}
      description={balance.pendingDays > 0 ? t('leave.pendingDays', balance) : undefined}
      value={describeBalance(t, balance)}
      onPress={() => openStatement(balance)}
      {...listItemProps}
    >
      <BalanceStatus balance={balance} />
    </ListItem>
  );
}
