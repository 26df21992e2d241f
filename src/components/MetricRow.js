import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Panel } from './Panel';

/** A quiet row of two to four figures. `metrics` holds `{ label, value, tone? }`. */
export function MetricRow({ metrics }) {
  return (
    <Panel style={styles.row}>
      {metrics.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.metric, index > 0 && styles.divided]}
        >
          <AppText variant="heading" tone={tone} align="center">
            {value}
          </AppText>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  metric: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
});
