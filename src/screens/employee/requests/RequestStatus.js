import { isDeclinedSwap, isUnacceptedSwap } from '@hourwell/domain/requests/shiftRequests';
import { useTranslation } from 'react-i18next';
import { RequestStateLabel } from '../../../components/RequestStateLabel';
import { StatusLabel } from '../../../components/StatusLabel';
import { useViewer } from '../../../queries/viewer';

/** The state of a request, in terms of the colleague's answer for a swap that is not accepted. */
export function RequestStatus({ request }) {
  const { t } = useTranslation();
  const isColleague = useViewer().member.id === request.colleagueId;

  if (isUnacceptedSwap(request) && request.state === 'pending') {
    const labelKey = isColleague ? 'requests.swap.needsAnswer' : 'requests.swap.awaitsAnswer';
    return <StatusLabel tone="warning" label={t(labelKey)} />;
  }
  if (isDeclinedSwap(request)) {
    return <StatusLabel tone="danger" label={t('requests.swap.declinedState')} />;
  }
  return <RequestStateLabel state={request.state} />;
}
