import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { getErrorText } from '../../../i18n/errorText';
import { useQueuedTaps } from '../../../stores/punchQueue';

export function QueuedTaps() {
  const { t } = useTranslation();
  const { formatTime, formatInstantDate } = useFormat();
  const { pendingTaps, refusedTaps, dismissTap } = useQueuedTaps();

  return (
    <>
      {refusedTaps.map(tap => (
        <Callout
          key={tap.clientId}
          tone="danger"
          icon="alert-circle"
          title={t(`punches.refusedTap.${tap.kind}`, { time: formatTime(tap.deviceTime) })}
          text={getErrorText(tap.refusal)}
          action={{ label: t('common.dismiss'), onPress: () => dismissTap(tap) }}
        />
      ))}
      {pendingTaps.length > 0 ? (
        <ListSection>
          {pendingTaps.map(tap => (
            <ListItem
              key={tap.clientId}
              title={t(`punches.queuedTap.${tap.kind}`, { time: formatTime(tap.deviceTime) })}
              description={formatInstantDate(tap.deviceTime)}
              right={<StatusLabel tone="warning" label={t('punches.pending')} />}
            />
          ))}
        </ListSection>
      ) : null}
    </>
  );
}
