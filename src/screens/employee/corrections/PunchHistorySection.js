import { useTranslation } from 'react-i18next';
import { HistoryItem } from '../../../components/HistoryItem';
import { ListSection } from '../../../components/ListSection';
import { useFormat } from '../../../hooks/useFormat';
import { usePunchFormat } from '../../../hooks/usePunchFormat';

function OriginalItem({ punch: { history, deviceInAt, deviceOutAt } }) {
  const { t } = useTranslation();
  const { formatDatedPunchTimes } = usePunchFormat();
  const [{ previousInAt: inAt, previousOutAt: outAt }] = history;
  const recordedText = formatDatedPunchTimes({ inAt, outAt });
  const deviceText = formatDatedPunchTimes({
    inAt: deviceInAt ?? inAt,
    outAt: deviceOutAt ?? outAt,
  });

  return (
    <HistoryItem
      title={t('corrections.original')}
      description={recordedText}
      caption={deviceText !== recordedText && t('corrections.deviceTimes', { times: deviceText })}
    />
  );
}

export function PunchHistorySection({ punch }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatDatedPunchTimes } = usePunchFormat();

  if (punch.history.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('corrections.history')}>
      {punch.source === 'app' ? <OriginalItem punch={punch} /> : null}
      {punch.history.map(revision => (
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
