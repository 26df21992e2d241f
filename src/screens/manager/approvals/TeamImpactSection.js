import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { useFormat } from '../../../hooks/useFormat';
import { TeamAbsencesSection } from '../../employee/leaveRequests/TeamAbsencesSection';

export function TeamImpactSection({ impact }) {
  const { absences, hasMoreAbsences, lowestCoverage, teamSize, shifts } = impact;

  return (
    <TeamAbsencesSection absences={absences} hasMoreAbsences={hasMoreAbsences}>
      {lowestCoverage && teamSize > 1 ? (
        <CoverageItem coverage={lowestCoverage} teamSize={teamSize} />
      ) : null}
      {shifts.length > 0 ? <ShiftsItem shifts={shifts} /> : null}
    </TeamAbsencesSection>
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
