import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../theme/tokens';

const BAR_HEIGHT = 12;
const BAR_RADIUS = 3;
// Keeps the bar of a tiny value visible.
const MIN_WIDTH_PCT = 1;

/** Returns half of the axis: an integer with one significant digit. */
function calculateTickStep(maxValue) {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(maxValue / 2)));
  return Math.ceil(maxValue / 2 / magnitude) * magnitude;
}

/** Horizontal bars from zero for `ranking`, whose first entry is the largest. */
export function RankingChart({ ranking, formatValue }) {
  const tickStep = calculateTickStep(ranking[0].value);
  const axisMax = 2 * tickStep;

  return (
    <View style={styles.chart}>
      {ranking.map(({ id, label, value }) => (
        <LabelledBar
          key={id}
          label={label}
          valueText={formatValue(value)}
          widthPct={(100 * value) / axisMax}
        />
      ))}
      <View aria-hidden style={styles.labels}>
        {Object.entries({ left: 0, center: tickStep, right: axisMax }).map(([align, tick]) => (
          <AppText key={align} variant="caption" align={align} style={styles.stretched}>
            {tick}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function LabelledBar({ label, valueText, widthPct }) {
  const barProps = { height: BAR_HEIGHT, rx: BAR_RADIUS };

  return (
    <View accessible role="img" aria-label={`${label}: ${valueText}`} style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="detail" style={styles.stretched}>
          {label}
        </AppText>
        <AppText variant="label" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...barProps} width="100%" fill={colors.page} />
        <Line x1="50%" x2="50%" y1={0} y2={BAR_HEIGHT} stroke={colors.hairline} />
        <Rect {...barProps} width={`${Math.max(MIN_WIDTH_PCT, widthPct)}%`} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  stretched: { flex: 1 },
  value: { color: colors.text },
});
