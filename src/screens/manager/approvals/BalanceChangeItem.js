import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { useOpenStatement } from '../../employee/balances/useOpenStatement';

/** The balance before and after `request`. The row opens the member's statement. */
export function BalanceChangeItem({ request, balance }) {
  const { t } = useTranslation();
  const openStatement = useOpenStatement();

  return (
    <ListItem
      title={t('approvals.balanceChange', balance)}
      description={t('approvals.balance')}
      tone={balance.afterDays < 0 ? 'danger' : undefined}
      onPress={() => openStatement(request)}
    />
  );
}
