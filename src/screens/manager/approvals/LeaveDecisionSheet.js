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
import { BalanceChangeItem } from './BalanceChangeItem';
import { TeamImpactSection } from './TeamImpactSection';

/** `request` is a list item, which is shown until the request's live detail has loaded. */
export function LeaveDecisionSheet({ request: listedRequest, onClose }) {
  const formatLeaveDates = useLeaveDatesFormatter();
  const request = useLeaveRequest(listedRequest.id).data ?? listedRequest;
  const impactQuery = useLeaveImpact(request.id);
  const decideRequest = useDecideLeaveRequest(request.id);
  const isPending = request.state === 'pending';
  const balance = impactQuery.data?.balance;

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
        {isPending && balance ? <BalanceChangeItem request={request} balance={balance} /> : null}
      </ListSection>
      {isPending ? (
        <QueryView query={impactQuery}>{impact => <TeamImpactSection impact={impact} />}</QueryView>
      ) : null}
    </DecisionSheet>
  );
}
