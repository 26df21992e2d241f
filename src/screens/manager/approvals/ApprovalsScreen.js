import { formatDateRange, formatDays } from '@hourwell/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { useApprovals } from '../../../queries/leaveRequests';
import { LeaveDecisionSheet } from './LeaveDecisionSheet';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const approvalsQuery = useApprovals();
  const [selectedRequest, setSelectedRequest] = useState(null);

  return (
    <>
      <QueryList
        query={approvalsQuery}
        empty={{
          icon: 'check-circle',
          title: t('leaveRequests.noApprovals'),
          text: t('leaveRequests.noApprovalsHint'),
        }}
        renderItem={({ item }) => (
          <ListItem
            title={item.fullName}
            description={`${formatDateRange(item.startDate, item.endDate)} · ${formatDays(item.days)}`}
            left={<InitialsAvatar name={item.fullName} />}
            onPress={() => setSelectedRequest(item)}
          />
        )}
      />
      {selectedRequest ? (
        <LeaveDecisionSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      ) : null}
    </>
  );
}
