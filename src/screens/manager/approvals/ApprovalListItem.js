import { ListItem } from '../../../components/ListItem';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { StatusLabel } from '../../../components/StatusLabel';

/** A request of any kind as its approver sees it. `summary` says what is asked. */
export function ApprovalListItem({ request: { fullName, state }, summary, onPress, children }) {
  const isPending = state === 'pending';

  return (
    <ListItem
      title={fullName}
      description={isPending ? undefined : summary}
      hasChevron={!isPending}
      onPress={onPress}
    >
      {isPending ? (
        <StatusLabel tone="info" label={summary} />
      ) : (
        <RequestStateLabel state={state} />
      )}
      {children}
    </ListItem>
  );
}
