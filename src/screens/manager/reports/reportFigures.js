// The figures that each type of report shows, as text.
import { roundDecimal } from '@hourwell/domain/decimal';
import { formatDate, formatDays, formatHours } from '@hourwell/domain/format';

const LISTED_DATE_COUNT = 3;

/** `efficiencyPct` is null when nothing was scheduled, which must not read as 0%. */
export function formatEfficiency(t, efficiencyPct, decimalCount = 1) {
  return efficiencyPct === null
    ? t('reports.blank')
    : t('reports.percent', { value: roundDecimal(efficiencyPct, decimalCount) });
}

/** Formats the `value` of an entry of a report's `ranking`. */
export function formatRankedValue(t, type, value) {
  switch (type) {
    case 'absence':
      return t('reports.shiftCount', { count: value });
    case 'leave-usage':
      return formatDays(value);
    default:
      return formatHours(value);
  }
}

/** Returns the `metrics` of a MetricRow. */
export function listTotalMetrics(t, { type, totals }) {
  const buildMetric = (name, value) => ({ label: t(`reports.totals.${name}`, totals), value });

  switch (type) {
    case 'hours':
      return [
        buildMetric('worked', formatHours(totals.totalHours)),
        buildMetric('scheduled', formatHours(totals.scheduledHours)),
      ];
    case 'overtime':
      return [
        buildMetric('overtime', formatHours(totals.overtimeHours)),
        buildMetric('employees', totals.memberCount),
      ];
    case 'absence':
      return [
        buildMetric('missedShifts', totals.missedShiftCount),
        buildMetric('missedHours', formatHours(totals.missedHours)),
      ];
    case 'leave-usage':
      return [
        buildMetric('days', totals.days),
        buildMetric('paidDays', totals.paidDays),
        buildMetric('unpaidDays', totals.unpaidDays),
      ];
    case 'efficiency':
      return [
        buildMetric('efficiency', formatEfficiency(t, totals.efficiencyPct)),
        buildMetric('workedOfScheduled', formatHours(totals.totalHours)),
      ];
  }
}

function formatLatestDates(t, dates) {
  const text = dates
    .slice(-LISTED_DATE_COUNT)
    .map(date => formatDate(date, 'd MMM'))
    .join(', ');
  const earlierCount = dates.length - LISTED_DATE_COUNT;
  return earlierCount > 0 ? t('reports.earlierDates', { dates: text, earlierCount }) : text;
}

/** Returns the `value` and `description` of a member's row. */
export function describeMemberItem(t, type, item) {
  switch (type) {
    case 'hours':
      return {
        value: formatHours(item.totalHours),
        description: t(item.scheduledHours > 0 ? 'reports.scheduled' : 'reports.noShifts', {
          hours: item.scheduledHours,
        }),
      };
    case 'overtime':
      return {
        value: formatHours(item.overtimeHours),
        description: t('reports.worked', { hours: item.totalHours }),
      };
    case 'absence':
      return {
        value: t('reports.shiftCount', { count: item.missedShiftCount }),
        description: formatLatestDates(t, item.dates),
      };
    case 'leave-usage':
      return {
        value: formatDays(item.days),
        description: item.leaveTypes.map(entry => t('reports.leaveTypeDays', entry)).join('\n'),
      };
  }
}
