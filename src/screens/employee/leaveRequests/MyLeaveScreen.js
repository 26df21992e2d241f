import { formatDays } from '@hourwell/domain/format';
import { LEAVE_VIEWS } from '@hourwell/domain/leaveRequests/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FilterTabs } from '../../../components/FilterTabs';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { useLeaveCounts, useLeaveRequests } from '../../../queries/leaveRequests';
import { useViewer } from '../../../queries/viewer';
import { useLeaveDatesFormatter } from './useLeaveDatesFormatter';

export function MyLeaveScreen({ navigation }) {
  const { t } = useTranslation();
  const formatLeaveDates = useLeaveDatesFormatter();
  const memberId = useViewer().member.id;
  const counts = useLeaveCounts({ memberId }).data ?? {};
  const [selectedView, setSelectedView] = useState(null);
  const view = selectedView ?? LEAVE_VIEWS.find(value => counts[value] > 0) ?? 'upcoming';
  const requestsQuery = useLeaveRequests({ memberId, view });

  const tabs = LEAVE_VIEWS.map(value => ({
    value,
    label: t(`leaveRequests.views.${value}`),
    count: counts[value],
  }));

  return (
    <QueryList
      query={requestsQuery}
      header={<FilterTabs options={tabs} value={view} onChange={setSelectedView} />}
      empty={{
        icon: 'sun',
        title: t(`leaveRequests.empty.${view}`),
        text: t('leaveRequests.emptyHint'),
      }}
      renderItem={({ item }) => (
        <ListItem
          title={formatLeaveDates(item)}
          description={`${item.leaveTypeName} · ${formatDays(item.days)}`}
          right={<RequestStateLabel state={item.state} />}
          hasChevron={false}
          onPress={() => navigation.navigate('LeaveRequest', { id: item.id })}
        />
      )}
      footer={
        <ActionButton
          icon="plus"
          label={t('screens.ApplyLeave')}
          onPress={() => navigation.navigate('ApplyLeave')}
        />
      }
    />
  );
}
