import { formatDays } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { MetricRow } from '../../../components/MetricRow';
import { useFormat } from '../../../hooks/useFormat';
import { TeamAbsencesSection } from '../../employee/leaveRequests/TeamAbsencesSection';

export function LeaveImpact({ impact }) {
  const { t } = useTranslation();
  const { balance, absences, hasMoreAbsences, lowestCoverage, teamSize, shifts } = impact;

  return (
    <>
      {balance ? (
        <MetricRow
          metrics={[
            { label: t('approvals.balanceBefore'), value: formatDays(balance.beforeDays) },
            {
              label: t('leaveRequests.balanceAfter'),
              value: formatDays(balance.afterDays),
              tone: balance.afterDays < 0 ? 'danger' : undefined,
            },
          ]}
        />
      ) : null}
      <TeamAbsencesSection absences={absences} hasMoreAbsences={hasMoreAbsences}>
        {lowestCoverage && teamSize > 1 ? (
          <CoverageItem coverage={lowestCoverage} teamSize={teamSize} />
        ) : null}
        {shifts.length > 0 ? <ShiftsItem shifts={shifts} /> : null}
      </TeamAbsencesSection>
    </>
  );
}

function CoverageItem({ coverage: { date, presentCount, pendingCount }, teamSize }) {
  const { t } = useTranslation();

  return (
    <ListItem
      icon="users"
      title={t('approvals.lowestCoverage', { date })}
      description={t('approvals.presence', { presentCount, teamSize, count: pendingCount })}
    />
  );
}

function ShiftsItem({ shifts }) {
  const { t } = useTranslation();
  const { formatInstantDate, formatTimeRange } = useFormat();

  return (
    <ListItem icon="grid" title={t('approvals.shiftsToCover', { count: shifts.length })}>
      {shifts.map(({ id, start, end }) => (
        <AppText key={id} variant="detail">
          {`${formatInstantDate(start)} · ${formatTimeRange(start, end)}`}
        </AppText>
      ))}
    </ListItem>
  );
}
