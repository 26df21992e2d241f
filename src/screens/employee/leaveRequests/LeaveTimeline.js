import { useTranslation } from 'react-i18next';
import { HistoryItem } from '../../../components/HistoryItem';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { ApproversItem } from './ApproversItem';

const ICON_BY_KIND = {
  submitted: 'send',
  recorded: 'check-circle',
  approved: 'check-circle',
  denied: 'x-circle',
  cancelled: 'slash',
  shortened: 'scissors',
  recounted: 'refresh-cw',
};

export function LeaveTimeline({ request: { state, timeline, approvers } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <ListSection title={t('leaveRequests.timeline')}>
      {timeline.map(({ id, kind, actorName, days, comment, createdAt, isSelfDecision }) => (
        <HistoryItem
          key={id}
          icon={ICON_BY_KIND[kind]}
          title={t(`leaveRequests.events.${kind}`, { actorName, days })}
          quote={comment}
          caption={formatDateTime(createdAt)}
          isSelfReviewed={isSelfDecision}
        />
      ))}
      {state === 'pending' ? (
        <ApproversItem icon="clock" title={t('leaveRequests.waitingFor')} approvers={approvers} />
      ) : null}
    </ListSection>
  );
}
