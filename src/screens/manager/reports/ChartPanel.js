import { formatReportRange } from '@hourwell/domain/reports/ranges';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { useViewer } from '../../../queries/viewer';
import { colors, spacing } from '../../../theme/tokens';
import { EfficiencyChart } from './EfficiencyChart';
import { RankingChart } from './RankingChart';
import { formatRankedValue } from './reportFigures';

export function hasChart({ ranking, totals }) {
  return ranking ? ranking.length > 0 : totals.efficiencyPct !== null;
}

/** `chartRef` receives the view that is shared as an image, which names its own scope and dates. */
export function ChartPanel({ report, chartRef }) {
  const { t } = useTranslation();
  const { member, org } = useViewer();
  const { type, range, scope, share, items, ranking, totals } = report;

  const teamName = t('reports.teamScope', { name: share?.senderName ?? member.fullName });
  const isPartial = ranking && type !== 'leave-usage' && ranking.length < totals.memberCount;

  return (
    <Panel>
      <View ref={chartRef} collapsable={false} style={styles.image}>
        <View>
          <AppText variant="strong" role="heading">
            {t(`reports.types.${type}.chartTitle`)}
          </AppText>
          <AppText variant="caption">
            {`${scope === 'team' ? teamName : org.name} · ${formatReportRange(range)}`}
          </AppText>
        </View>
        {ranking ? (
          <RankingChart
            ranking={ranking}
            formatValue={value => formatRankedValue(t, type, value)}
          />
        ) : (
          <EfficiencyChart items={items} />
        )}
        {isPartial ? (
          <AppText variant="caption">
            {t('reports.partialRanking', {
              shownCount: ranking.length,
              memberCount: totals.memberCount,
            })}
          </AppText>
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // A captured view does not include the background of its parent.
  image: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.surface },
});
