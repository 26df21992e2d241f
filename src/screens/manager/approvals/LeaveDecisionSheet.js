import { DecisionSheet } from '../../../components/DecisionSheet';
import { ListSection } from '../../../components/ListSection';
import { QueryView } from '../../../components/QueryView';
import {
  useDecideLeaveRequest,
  useLeaveImpact,
  useLeaveRequest,
} from '../../../queries/leaveRequests';
import { LeaveDaysItem } from '../../employee/leaveRequests/LeaveDaysItem';
import { useLeaveDatesFormatter } from '../../employee/leaveRequests/useLeaveDatesFormatter';
import { LeaveImpact } from './LeaveImpact';

/** `request` is a list item, which is shown until the request's live detail has loaded. */
export function LeaveDecisionSheet({ request: listedRequest, onClose }) {
  const formatLeaveDates = useLeaveDatesFormatter();
  const request = useLeaveRequest(listedRequest.id).data ?? listedRequest;
  const impactQuery = useLeaveImpact(request.id);
  const decideRequest = useDecideLeaveRequest(request.id);

  return (
    <DecisionSheet
      title={request.fullName}
      subtitle={request.leaveTypeName}
      request={request}
      mutation={decideRequest}
      onClose={onClose}
    >
      <ListSection>
        <LeaveDaysItem
          title={formatLeaveDates(request)}
          description={request.reason}
          request={request}
        />
      </ListSection>
      {request.state === 'pending' ? (
        <QueryView query={impactQuery}>{impact => <LeaveImpact impact={impact} />}</QueryView>
      ) : null}
    </DecisionSheet>
  );
}
