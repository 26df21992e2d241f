import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { useLeaveTypes } from '../../../queries/leave';
import { useHasPermission } from '../../../queries/viewer';
import { HolidaysSection } from './HolidaysSection';
import { LeaveTypesSection } from './LeaveTypesSection';
import { PolicyTextSection } from './PolicyTextSection';

export function LeavePolicyScreen() {
  const canEdit = useHasPermission('org.manage');
  const typesQuery = useLeaveTypes({ includeArchived: canEdit });

  return (
    <Page>
      <QueryView query={typesQuery}>
        {({ items }) => (
          <>
            <PolicyTextSection canEdit={canEdit} />
            <LeaveTypesSection leaveTypes={items} canEdit={canEdit} />
            <HolidaysSection canEdit={canEdit} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
