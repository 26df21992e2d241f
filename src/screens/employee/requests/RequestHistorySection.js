import { isDeclinedSwap, isUnacceptedSwap } from '@hourwell/domain/requests/shiftRequests';
import { useTranslation } from 'react-i18next';
import { HistoryItem } from '../../../components/HistoryItem';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';

const ICON_BY_OUTCOME = {
  approved: 'check-circle',
  denied: 'x-circle',
  declined: 'x-circle',
  cancelled: 'slash',
};

export function RequestHistorySection({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const LastStep = request.state === 'pending' ? PendingStep : OutcomeStep;

  return (
    <ListSection title={t('requests.history')}>
      <HistoryItem
        icon="send"
        title={t('requests.sentBy', { name: request.fullName })}
        quote={request.reason}
        caption={formatDateTime(request.createdAt)}
      />
      {request.acceptedAt ? (
        <HistoryItem
          icon="user-check"
          title={t('requests.swap.acceptedBy', { name: request.colleagueName })}
          caption={formatDateTime(request.acceptedAt)}
        />
      ) : null}
      <LastStep request={request} />
    </ListSection>
  );
}

function PendingStep({ request }) {
  const { t } = useTranslation();
  const names = request.approvers.map(approver => approver.fullName).join(', ');

  return isUnacceptedSwap(request) ? (
    <HistoryItem
      icon="clock"
      title={t(request.canAnswer ? 'requests.swap.waitingForYou' : 'requests.waitingFor', {
        names: request.colleagueName,
      })}
      caption={names && t('requests.swap.nextApprovers', { names })}
    />
  ) : (
    <HistoryItem
      icon="clock"
      title={t(names ? 'requests.waitingFor' : 'requests.pending', { names })}
    />
  );
}

function OutcomeStep({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const outcome = isDeclinedSwap(request) ? 'declined' : request.state;

  return (
    <HistoryItem
      icon={ICON_BY_OUTCOME[outcome]}
      title={t(`requests.decidedBy.${outcome}`, { name: request.deciderName })}
      quote={request.comment}
      caption={formatDateTime(request.decidedAt)}
      isSelfReviewed={request.isSelfDecided}
    />
  );
}
