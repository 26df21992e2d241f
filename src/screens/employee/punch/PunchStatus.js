import { formatDuration } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RunningTimer } from '../../../components/RunningTimer';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { usePunchState } from '../../../queries/punches';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { colors, spacing } from '../../../theme/tokens';
import { PunchNoteLink } from './PunchNoteLink';

/** Has the same height punched in and out, so that a tap never moves the button below it. */
export function PunchStatus() {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const punchState = usePunchState().data;
  const punchedInAt = usePunchedInAt();
  const openPunch = punchState?.openPunch;

  return (
    <View style={styles.status}>
      <View style={styles.header}>
        <View style={styles.label}>
          {punchedInAt ? (
            <StatusLabel
              tone="success"
              label={t('punches.punchedInSince', { time: formatRecentTime(punchedInAt) })}
            />
          ) : (
            <StatusLabel label={t(punchState ? 'punches.punchedOut' : 'punches.stateUnknown')} />
          )}
        </View>
        <PunchNoteLink />
      </View>
      {punchedInAt ? (
        <RunningTimer since={punchedInAt} variant="timer" style={styles.timer} />
      ) : (
        <AppText aria-hidden variant="timer" style={[styles.timer, styles.stoppedTimer]}>
          {formatDuration(0)}
        </AppText>
      )}
      {openPunch?.inFlag && openPunch.inAt === punchedInAt ? (
        <AppText variant="detail" tone="warning">
          {t('punches.deviceTimeInReview', { time: formatRecentTime(openPunch.deviceInAt) })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  // The width follows the text, which leaves the note link's touch target uncovered.
  timer: { alignSelf: 'flex-start' },
  stoppedTimer: { color: colors.outline },
});
