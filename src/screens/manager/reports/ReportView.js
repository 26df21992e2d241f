import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/ButtonRow';
import { MetricRow } from '../../../components/MetricRow';
import { QueryList } from '../../../components/QueryList';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme/tokens';
import { hasDisplayableData } from '../../../utils/queryState';
import { ChartPanel, hasChart } from './ChartPanel';
import { listTotalMetrics } from './reportFigures';
import { ReportListItem } from './ReportListItem';
import { ShareSheet } from './ShareSheet';

/** The totals, chart and table of a live or forwarded report. `action` is a second footer button. */
export function ReportView({ query, header, action, emptyHint }) {
  const { t } = useTranslation();
  const chartRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const report = hasDisplayableData(query) ? query.data : null;

  return (
    <>
      <QueryList
        query={query}
        getKey={item => item.memberId ?? String(item.weekday)}
        renderItem={({ item }) => <ReportListItem report={report} item={item} />}
        header={
          <>
            {header}
            {report?.items.length > 0 ? (
              <ReportSummary report={report} chartRef={chartRef} />
            ) : null}
          </>
        }
        empty={
          report && {
            icon: 'bar-chart-2',
            title: t(`reports.types.${report.type}.empty`),
            text: emptyHint,
          }
        }
        footer={
          report && (
            <ButtonRow>
              <ActionButton
                variant="secondary"
                icon="share"
                label={t('reports.share')}
                onPress={() => setIsSharing(true)}
              />
              {action}
            </ButtonRow>
          )
        }
      />
      {report && isSharing ? (
        <ShareSheet report={report} chartRef={chartRef} onClose={() => setIsSharing(false)} />
      ) : null}
    </>
  );
}

function ReportSummary({ report, chartRef }) {
  const { t } = useTranslation();
  const tableTitle =
    report.type === 'efficiency'
      ? t('reports.weekdayTable')
      : t('reports.memberTable', { count: report.totals.memberCount });

  return (
    <>
      <MetricRow metrics={listTotalMetrics(t, report)} />
      {hasChart(report) ? <ChartPanel report={report} chartRef={chartRef} /> : null}
      <AppText variant="caption" style={styles.definition}>
        {t(`reports.types.${report.type}.definition`)}
      </AppText>
      <SectionHeader title={tableTitle} />
    </>
  );
}

const styles = StyleSheet.create({
  definition: { paddingHorizontal: spacing.xs },
});
