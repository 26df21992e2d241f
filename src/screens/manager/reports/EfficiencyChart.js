import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../theme/tokens';
import { formatEfficiency } from './reportFigures';

const PLOT_HEIGHT = 140;
const MAX_COLUMN_HEIGHT = 134;
const REFERENCE_PCT = 100;
// Seven labels share a phone's width. The table repeats them at the full text size.
const LABEL_PROPS = { variant: 'caption', align: 'center', maxFontSizeMultiplier: 1.1 };

/** One column for each weekday of `items`, against a reference line at 100%. */
export function EfficiencyChart({ items }) {
  const { t } = useTranslation();
  const maxPct = Math.max(REFERENCE_PCT, ...items.map(item => item.efficiencyPct ?? 0));

  return (
    <>
      <View style={styles.columns}>
        {items.map(item => (
          <WeekdayColumn key={item.weekday} item={item} maxPct={maxPct} />
        ))}
      </View>
      <View style={styles.legend}>
        <Svg width={20} height={2}>
          <ReferenceLine y={1} />
        </Svg>
        <AppText variant="caption" style={styles.legendText}>
          {t('reports.referenceLine')}
        </AppText>
      </View>
    </>
  );
}

function ReferenceLine({ y }) {
  return <Line x1={0} x2="100%" y1={y} y2={y} stroke={colors.text} strokeDasharray="3 3" />;
}

function WeekdayColumn({ item: { weekday, efficiencyPct }, maxPct }) {
  const { t } = useTranslation();
  const getY = pct => PLOT_HEIGHT - (MAX_COLUMN_HEIGHT * pct) / maxPct;
  const topY = getY(efficiencyPct ?? 0);
  const valueLabel =
    efficiencyPct === null ? t('reports.noCountedShifts') : formatEfficiency(t, efficiencyPct);

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`weekdays.${weekday}`)}: ${valueLabel}`}
      style={styles.column}
    >
      <AppText {...LABEL_PROPS} style={styles.value}>
        {formatEfficiency(t, efficiencyPct, 0)}
      </AppText>
      <Svg width="100%" height={PLOT_HEIGHT + 1}>
        <Rect
          x="20%"
          y={topY}
          width="60%"
          height={PLOT_HEIGHT - topY}
          rx={3}
          fill={colors.accent}
        />
        <ReferenceLine y={getY(REFERENCE_PCT)} />
        <Line x1={0} x2="100%" y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.outline} />
      </Svg>
      <AppText {...LABEL_PROPS}>{t(`shortWeekdays.${weekday}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The columns keep one baseline when a value wraps.
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
  value: { color: colors.text },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});
