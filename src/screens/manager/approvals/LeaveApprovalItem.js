import { formatDays } from '@hourwell/domain/format';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { useLeaveDatesFormatter } from '../../employee/leaveRequests/useLeaveDatesFormatter';

export function LeaveApprovalItem({ request, onPress }) {
  const formatLeaveDates = useLeaveDatesFormatter();
  const { fullName, leaveTypeName, days, state } = request;
  const isPending = state === 'pending';

  return (
    <ListItem
      title={fullName}
      description={formatLeaveDates(request)}
      left={<InitialsAvatar name={fullName} />}
      right={isPending ? null : <RequestStateLabel state={state} />}
      hasChevron={isPending}
      onPress={onPress}
    >
      <AppText variant="caption">{`${leaveTypeName} · ${formatDays(days)}`}</AppText>
    </ListItem>
  );
}
