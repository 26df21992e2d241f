import { formatHours } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { MetricRow } from '../../../components/MetricRow';
import { RunningTimer } from '../../../components/RunningTimer';

export function WeekTotals({ timesheet }) {
  const { t } = useTranslation();
  const { totalHours, overtimeHours, scheduledHours, unreviewedHours, openPunch } = timesheet;

  return (
    <>
      <MetricRow
        metrics={[
          { label: t('timesheets.weekTotal'), value: formatHours(totalHours) },
          { label: t('timesheets.overtime'), value: formatHours(overtimeHours) },
          { label: t('timesheets.scheduled'), value: formatHours(scheduledHours) },
        ]}
      />
      {openPunch ? (
        <ListSection>
          <ListItem
            title={t('timesheets.running')}
            description={t('timesheets.runningHint')}
            right={<RunningTimer since={openPunch.inAt} variant="heading" tone="accent" />}
          />
        </ListSection>
      ) : null}
      {unreviewedHours > 0 ? (
        <Callout
          tone="info"
          icon="clock"
          title={t('timesheets.weekUnreviewed', { hours: unreviewedHours })}
          text={t('timesheets.weekUnreviewedHint')}
        />
      ) : null}
    </>
  );
}
