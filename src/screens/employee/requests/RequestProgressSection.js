import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { HistoryItem } from '../corrections/HistoryItem';

export function RequestProgressSection({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const names = request.approvers.map(approver => approver.fullName).join(', ');

  return (
    <ListSection title={t('requests.progress')}>
      <HistoryItem
        title={t('requests.sentBy', { name: request.fullName })}
        quote={request.reason}
        caption={formatDateTime(request.createdAt)}
      />
      {request.state === 'pending' ? (
        <HistoryItem
          tone="neutral"
          title={t(names ? 'requests.waitingFor' : 'requests.pending', { names })}
        />
      ) : (
        <HistoryItem
          title={t(`requests.decidedBy.${request.state}`, { name: request.deciderName })}
          quote={request.comment}
          caption={formatDateTime(request.decidedAt)}
          isSelfReviewed={request.isSelfDecided}
        />
      )}
    </ListSection>
  );
}
