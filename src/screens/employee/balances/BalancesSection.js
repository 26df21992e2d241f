import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useMemberBalances } from '../../../queries/leave';
import { useViewer } from '../../../queries/viewer';
import { BalanceListItem } from './BalanceListItem';

export function BalancesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balancesQuery = useMemberBalances(useViewer().member.id);
  const balances = balancesQuery.data?.items;
  const trackedBalances = balances?.filter(balance => balance.requiresBalance);
  const shownBalances = trackedBalances?.length > 0 ? trackedBalances : balances;
  const action = { label: t('leave.details'), onPress: () => navigation.navigate('Balances') };

  return (
    <ListSection title={t('screens.Balances')} action={balances?.length > 0 ? action : undefined}>
      {balances ? null : <QueryPlaceholder query={balancesQuery} />}
      {balances?.length === 0 ? <ListItem tone="neutral" title={t('leave.noTypes')} /> : null}
      {shownBalances?.map(balance => (
        <BalanceListItem key={balance.leaveTypeId} balance={balance} />
      ))}
    </ListSection>
  );
}
