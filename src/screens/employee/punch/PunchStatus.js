import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RunningTimer } from '../../../components/RunningTimer';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { usePunchedInAt } from '../../../stores/punchQueue';
import { spacing } from '../../../theme/tokens';

export function PunchStatus() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const punchedInAt = usePunchedInAt();

  if (!punchedInAt) {
    return <StatusLabel label={t('punches.punchedOut')} />;
  }
  return (
    <View style={styles.status}>
      <StatusLabel
        tone="success"
        label={t('punches.punchedInSince', { time: formatTime(punchedInAt) })}
      />
      <RunningTimer since={punchedInAt} variant="title" />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
});
