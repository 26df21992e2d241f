import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOnline } from '../../../stores/device';
import { useQueuedTaps } from '../../../stores/punchQueue';
import { showErrorToast } from '../../../utils/toast';
import { RefusedTapCallout } from './RefusedTapCallout';

// Online, a tap is normally sent within this time, and listing it would only make the layout jump.
const PENDING_DISPLAY_DELAY_MS = 2000;

export function QueuedTaps() {
  const { t } = useTranslation();
  const { formatTime, formatInstantDate } = useFormat();
  const { pendingTaps, refusedTaps, dismissTap } = useQueuedTaps();
  const isOnline = useIsOnline();
  const hasPendingTaps = pendingTaps.length > 0;
  const [isDelayed] = useDebounce(hasPendingTaps, PENDING_DISPLAY_DELAY_MS);

  return (
    <>
      {refusedTaps.map(tap => (
        <RefusedTapCallout
          key={tap.clientId}
          tap={tap}
          onDismiss={() => dismissTap(tap).catch(showErrorToast)}
        />
      ))}
      {hasPendingTaps && (isDelayed || !isOnline) ? (
        <ListSection note={t('punches.pendingHint')}>
          {pendingTaps.map(tap => (
            <ListItem
              key={tap.clientId}
              title={t(`punches.queuedTap.${tap.kind}`, { time: formatTime(tap.deviceTime) })}
              description={[formatInstantDate(tap.deviceTime), tap.note]
                .filter(Boolean)
                .join(' · ')}
              right={<StatusLabel tone="warning" label={t('punches.pending')} />}
            />
          ))}
        </ListSection>
      ) : null}
    </>
  );
}
