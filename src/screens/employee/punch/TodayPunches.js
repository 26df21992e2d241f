import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../../components/EmptyView';
import { ListSection } from '../../../components/ListSection';
import { PunchListItem } from '../../../components/PunchListItem';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { StaleDataCallout } from '../../../components/StaleDataCallout';
import { usePunches } from '../../../queries/punches';
import { useViewer } from '../../../queries/viewer';
import { useQueuedTaps } from '../../../stores/punchQueue';

export function TodayPunches() {
  const { t } = useTranslation();
  const { member, today } = useViewer();
  const punchesQuery = usePunches({ memberId: member.id, from: today, to: today });
  const { pendingTaps } = useQueuedTaps();
  const punches = punchesQuery.data?.items;

  // An empty state would contradict the pending taps above it.
  if (pendingTaps.length > 0 && !punches?.length) {
    return null;
  }
  return (
    <>
      <StaleDataCallout query={punchesQuery} />
      <ListSection title={t('common.today')}>
        {punches ? null : <QueryPlaceholder query={punchesQuery} />}
        {punches?.map(punch => (
          <PunchListItem key={punch.id} punch={punch} />
        ))}
        {punches?.length === 0 ? (
          <EmptyView
            icon="clock"
            title={t('punches.noneToday')}
            text={t('punches.noneTodayHint')}
          />
        ) : null}
      </ListSection>
    </>
  );
}
