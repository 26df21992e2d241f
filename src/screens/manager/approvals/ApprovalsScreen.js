import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FilterTabs } from '../../../components/FilterTabs';
import { QueryList } from '../../../components/QueryList';
import { useApprovalCounts, useApprovals } from '../../../queries/approvals';
import { LeaveApprovalItem } from './LeaveApprovalItem';
import { LeaveDecisionSheet } from './LeaveDecisionSheet';

export function ApprovalsScreen({ navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('pending');
  const [selectedRequest, setSelectedRequest] = useState(null);
  const approvalsQuery = useApprovals({ view });
  const counts = useApprovalCounts().data;

  const tabs = [
    { value: 'pending', label: t('approvals.pending.tab'), count: counts?.total },
    { value: 'history', label: t('approvals.history.tab') },
  ];

  function openRequest(request) {
    if (request.state === 'pending') {
      setSelectedRequest(request);
    } else {
      navigation.navigate('LeaveRequest', { id: request.id });
    }
  }

  return (
    <>
      <QueryList
        query={approvalsQuery}
        header={<FilterTabs options={tabs} value={view} onChange={setView} />}
        empty={{
          icon: 'check-circle',
          title: t(`approvals.${view}.empty`),
          text: t(`approvals.${view}.emptyHint`),
        }}
        renderItem={({ item }) => (
          <LeaveApprovalItem request={item} onPress={() => openRequest(item)} />
        )}
        footer={
          <ActionButton
            variant="secondary"
            icon="plus"
            label={t('screens.RecordLeave')}
            onPress={() => navigation.navigate('RecordLeave')}
          />
        }
      />
      {selectedRequest ? (
        <LeaveDecisionSheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      ) : null}
    </>
  );
}
