import { formatDateRange, formatDays } from '@hourwell/domain/format';
import { DecisionSheet } from '../../../components/DecisionSheet';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useDecideLeaveRequest } from '../../../queries/leaveRequests';

export function LeaveDecisionSheet({ request, onClose }) {
  const decideRequest = useDecideLeaveRequest(request.id);

  return (
    <DecisionSheet
      title={request.fullName}
      subtitle={request.leaveTypeName}
      mutation={decideRequest}
      onClose={onClose}
    >
      <ListSection>
        <ListItem
          title={formatDateRange(request.startDate, request.endDate)}
          description={request.reason}
          value={formatDays(request.days)}
        />
      </ListSection>
    </DecisionSheet>
  );
}
