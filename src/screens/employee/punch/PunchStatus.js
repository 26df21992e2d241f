import { formatDuration } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RunningTimer } from '../../../components/RunningTimer';
import { StatusLabel } from '../../../components/StatusLabel';
import { usePunchState } from '../../../queries/punches';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { colors, spacing } from '../../../theme/tokens';
import { PunchNoteLink } from './PunchNoteLink';
import { usePunchTimeFormat } from './usePunchTimeFormat';

/** Has the same height punched in and out, so that a tap never moves the button below it. */
export function PunchStatus() {
  const { t } = useTranslation();
  const formatPunchTime = usePunchTimeFormat();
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
              label={t('punches.punchedInSince', { time: formatPunchTime(punchedInAt) })}
            />
          ) : (
            <StatusLabel label={t(punchState ? 'punches.punchedOut' : 'punches.stateUnknown')} />
          )}
        </View>
        <PunchNoteLink />
      </View>
      {punchedInAt ? (
        <RunningTimer since={punchedInAt} variant="title" style={styles.timer} />
      ) : (
        <AppText aria-hidden variant="title" style={[styles.timer, styles.stoppedTimer]}>
          {formatDuration(0)}
        </AppText>
      )}
      {openPunch?.inFlag && openPunch.inAt === punchedInAt ? (
        <AppText variant="detail" tone="warning">
          {t('punches.deviceTimeInReview', { time: formatPunchTime(openPunch.deviceInAt) })}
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
  timer: { alignSelf: 'flex-start', fontSize: 36, lineHeight: 42 },
  stoppedTimer: { color: colors.outline },
});
