import { formatDateRange, formatDays } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { useLeaveRequests } from '../../../queries/leaveRequests';
import { useViewer } from '../../../queries/viewer';

export function MyLeaveScreen() {
  const { t } = useTranslation();
  const requestsQuery = useLeaveRequests({ memberId: useViewer().member.id });

  return (
    <QueryList
      query={requestsQuery}
      empty={{ icon: 'sun', title: t('leaveRequests.empty'), text: t('leaveRequests.emptyHint') }}
      renderItem={({ item }) => (
        <ListItem
          title={formatDateRange(item.startDate, item.endDate)}
          description={`${item.leaveTypeName} · ${formatDays(item.days)}`}
          right={<RequestStateLabel state={item.state} />}
        />
      )}
    />
  );
}
