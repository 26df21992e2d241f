import { MenuItem } from '../../../components/MenuItem';
import { useApprovals } from '../../../queries/leaveRequests';

export function ApprovalsMenuItem() {
  return (
    <MenuItem routeName="Approvals" icon="check-square" count={useApprovals().data?.items.length} />
  );
}
