import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { useLeaveTypes } from '../../../queries/leave';
import { useHasPermission } from '../../../queries/viewer';
import { NoLeaveTypesView } from '../balances/NoLeaveTypesView';
import { LeaveForm } from './LeaveForm';

/** Serves ApplyLeave and RecordLeave. The optional route params are `leaveTypeId` and `date`. */
export function ApplyLeaveScreen({ route }) {
  const ownMemberChoice = useHasPermission('requests.decide') ? 'optional' : 'none';
  const typesQuery = useLeaveTypes();
  const leaveTypes = typesQuery.data?.items ?? [];
  const initialType =
    leaveTypes.find(({ id }) => id === route.params?.leaveTypeId) ?? leaveTypes[0];

  if (!initialType) {
    return (
      <Page>
        <QueryView query={typesQuery}>{() => <NoLeaveTypesView />}</QueryView>
      </Page>
    );
  }
  return (
    <LeaveForm
      leaveTypes={leaveTypes}
      initialTypeId={initialType.id}
      memberChoice={route.name === 'RecordLeave' ? 'required' : ownMemberChoice}
    />
  );
}
