import { formatDays } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { useMemberBalances } from '../../../queries/leave';
import { useViewer } from '../../../queries/viewer';

export function BalancesSection() {
  const { t } = useTranslation();
  const balancesQuery = useMemberBalances(useViewer().member.id);
  const balances = balancesQuery.data?.items;

  return (
    <ListSection title={t('leave.balances')}>
      {balances ? null : <QueryPlaceholder query={balancesQuery} />}
      {balances?.length === 0 ? <ListItem tone="neutral" title={t('leave.noTypes')} /> : null}
      {balances?.map(balance => (
        <ListItem
          key={balance.leaveTypeId}
          title={balance.leaveTypeName}
          description={t('leave.usage', balance)}
          value={balance.requiresBalance ? formatDays(balance.availableDays) : undefined}
        />
      ))}
    </ListSection>
  );
}
