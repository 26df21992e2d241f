import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { StatusLabel } from '../../../components/StatusLabel';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { viewByKind } from './kinds';

/** With `isForApprover`, the row leads with the member's name, and shows the effect, not the state. */
export function RequestListItem({ request, isForApprover, onPress }) {
  const { t } = useTranslation();
  const { appendHoursEffect } = usePunchFormat();
  const { getTitleKey, Lines } = viewByKind[request.kind];
  const title = t(getTitleKey(request));

  return (
    <ListItem
      title={isForApprover ? request.fullName : title}
      hasChevron={!isForApprover}
      onPress={onPress}
    >
      {isForApprover ? (
        <StatusLabel tone="info" label={appendHoursEffect(title, request.hoursEffect)} />
      ) : (
        <RequestStateLabel state={request.state} />
      )}
      <Lines request={request} />
    </ListItem>
  );
}
