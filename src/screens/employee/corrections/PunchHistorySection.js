import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { usePunchFormat } from '../../../hooks/usePunchFormat';
import { HistoryItem } from './HistoryItem';

export function PunchHistorySection({ punch: { history, deviceInAt, deviceOutAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatDatedPunchTimes } = usePunchFormat();

  if (history.length === 0) {
    return null;
  }

  const [{ previousInAt, previousOutAt }] = history;
  const deviceTimes = deviceInAt && deviceOutAt && { inAt: deviceInAt, outAt: deviceOutAt };
  return (
    <ListSection title={t('corrections.history')}>
      {previousInAt ? (
        <HistoryItem
          title={t('corrections.original')}
          description={formatDatedPunchTimes({ inAt: previousInAt, outAt: previousOutAt })}
          caption={
            deviceTimes &&
            t('corrections.deviceTimes', { times: formatDatedPunchTimes(deviceTimes) })
          }
        />
      ) : null}
      {history.map(revision => (
        <HistoryItem
          key={revision.id}
          title={t(`corrections.revisions.${revision.action}`)}
          description={formatDatedPunchTimes(revision)}
          quote={revision.reason}
          caption={t(revision.requestId ? 'corrections.approvedBy' : 'corrections.revisedBy', {
            name: revision.actorName,
            time: formatDateTime(revision.createdAt),
          })}
          isSelfReviewed={revision.isSelfReviewed}
        />
      ))}
    </ListSection>
  );
}
