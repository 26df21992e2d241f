import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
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
        <ListItem
          key={id}
          icon={ICON_BY_KIND[kind]}
          title={t(`leaveRequests.events.${kind}`, { actorName, days })}
          description={formatDateTime(createdAt)}
        >
          {isSelfDecision ? (
            <AppText variant="detail">{t('leaveRequests.selfDecision')}</AppText>
          ) : null}
          {comment ? <AppText>{t('decision.quotedComment', { comment })}</AppText> : null}
        </ListItem>
      ))}
      {state === 'pending' ? (
        <ApproversItem icon="clock" title={t('leaveRequests.waitingFor')} approvers={approvers} />
      ) : null}
    </ListSection>
  );
}
