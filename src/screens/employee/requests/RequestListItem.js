import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { ApprovalListItem } from '../../manager/approvals/ApprovalListItem';
import { viewByKind } from './kinds';
import { RequestStatus } from './RequestStatus';

/** With `isForApprover`, the row leads with the member's name, and shows the effect on their hours. */
export function RequestListItem({ request, isForApprover, onPress }) {
  const { t } = useTranslation();
  const { appendHoursEffect } = usePunchFormat();
  const { getTitleKey, Lines } = viewByKind[request.kind];
  const title = t(getTitleKey(request));

  return isForApprover ? (
    <ApprovalListItem
      request={request}
      summary={appendHoursEffect(title, request.hoursEffect)}
      onPress={onPress}
    >
      <Lines request={request} />
    </ApprovalListItem>
  ) : (
    <ListItem title={title} onPress={onPress}>
      <RequestStatus request={request} />
      <Lines request={request} />
    </ListItem>
  );
}
