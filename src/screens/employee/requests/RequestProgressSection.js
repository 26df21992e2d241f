import { isDeclinedSwap, isUnacceptedSwap } from '@hourwell/domain/requests/shiftRequests';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { HistoryItem } from '../corrections/HistoryItem';

export function RequestProgressSection({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const LastStep = request.state === 'pending' ? PendingStep : OutcomeStep;

  return (
    <ListSection title={t('requests.progress')}>
      <HistoryItem
        title={t('requests.sentBy', { name: request.fullName })}
        quote={request.reason}
        caption={formatDateTime(request.createdAt)}
      />
      {request.acceptedAt ? (
        <HistoryItem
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
      tone="neutral"
      title={t(request.canAnswer ? 'requests.swap.waitingForYou' : 'requests.waitingFor', {
        names: request.colleagueName,
      })}
      caption={names && t('requests.swap.nextApprovers', { names })}
    />
  ) : (
    <HistoryItem
      tone="neutral"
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
      title={t(`requests.decidedBy.${outcome}`, { name: request.deciderName })}
      quote={request.comment}
      caption={formatDateTime(request.decidedAt)}
      isSelfReviewed={request.isSelfDecided}
    />
  );
}
