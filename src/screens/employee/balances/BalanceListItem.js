import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { BalanceStatus } from './BalanceStatus';
import { describeBalance } from './balanceText';
import { useOpenStatement } from './useOpenStatement';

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
