import { MenuItem } from '../../../components/MenuItem';
import { useApprovalCounts } from '../../../queries/approvals';

export function ApprovalsMenuItem() {
  const count = useApprovalCounts().data?.total;
  return <MenuItem routeName="Approvals" icon="check-square" count={count} />;
}
