import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { QueryList } from '../../../components/QueryList';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useApprovals } from '../../../queries/approvals';
import { RequestDecisionSheet } from '../../employee/requests/RequestDecisionSheet';
import { RequestListItem } from '../../employee/requests/RequestListItem';
import { ApprovalFilters } from './ApprovalFilters';
import { LeaveApprovalItem } from './LeaveApprovalItem';
import { LeaveDecisionSheet } from './LeaveDecisionSheet';

export function ApprovalsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ view: 'pending' });
  const [selectedRequest, setSelectedRequest] = useState(null);
  const approvalsQuery = useApprovals(filters);
  const Sheet = selectedRequest?.kind === 'leave' ? LeaveDecisionSheet : RequestDecisionSheet;

  function openRequest(request) {
    if (request.state === 'pending') {
      setSelectedRequest(request);
    } else {
      const routeName = request.kind === 'leave' ? 'LeaveRequest' : 'RequestDetail';
      navigation.navigate(routeName, { id: request.id });
    }
  }

  return (
    <>
      <QueryList
        query={approvalsQuery}
        header={
          <>
            <ApprovalFilters filters={filters} onChange={setFilters} />
            <TimeZoneNote />
          </>
        }
        empty={{
          icon: 'check-circle',
          title: t(`approvals.${filters.view}.empty`),
          text: t(
            filters.category ? 'approvals.filterHint' : `approvals.${filters.view}.emptyHint`,
          ),
        }}
        renderItem={({ item }) =>
          item.kind === 'leave' ? (
            <LeaveApprovalItem request={item} onPress={() => openRequest(item)} />
          ) : (
            <RequestListItem request={item} isForApprover onPress={() => openRequest(item)} />
          )
        }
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
        <Sheet request={selectedRequest} onClose={() => setSelectedRequest(null)} />
      ) : null}
    </>
  );
}
