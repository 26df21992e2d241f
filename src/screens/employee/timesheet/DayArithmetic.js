import { formatDuration, formatHours } from '@hourwell/domain/format';
import { SECONDS_PER_HOUR } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useViewer } from '../../../queries/viewer';

/** The terms are shown as h:mm:ss, because rounded decimal hours would not add up. */
export function DayArithmetic({ day: { arithmetic, hours, overtimeHours } }) {
  const { t } = useTranslation();
  const threshold = useViewer().org.overtimeWeeklyHours;

  return (
    <ListSection
      title={t('timesheets.day.arithmetic')}
      note={
        overtimeHours > 0 && t('timesheets.day.overtimeNote', { hours: overtimeHours, threshold })
      }
    >
      {arithmetic.map((term, index) => (
        <TermListItem key={index} term={term} />
      ))}
      <ListItem
        title={t('timesheets.day.total')}
        right={
          <AppText variant="strong">
            {`${formatDuration(Math.round(hours * SECONDS_PER_HOUR))} = ${formatHours(hours)}`}
          </AppText>
        }
      />
    </ListSection>
  );
}

function getSign({ kind, seconds }) {
  if (kind === 'punched' || seconds === 0) {
    return '';
  }
  return seconds < 0 ? '−' : '+';
}

function TermListItem({ term }) {
  const { t } = useTranslation();
  const { kind, seconds, breakMin, punchedOutSeconds } = term;

  function getHint() {
    if (kind === 'clock_change') {
      return t(seconds < 0 ? 'timesheets.hints.clocksForward' : 'timesheets.hints.clocksBack');
    }
    return punchedOutSeconds > 0
      ? t('timesheets.hints.punchedOut', { duration: formatDuration(punchedOutSeconds) })
      : undefined;
  }

  return (
    <ListItem
      title={t(`timesheets.terms.${kind}`, { breakMin })}
      description={getHint()}
      value={getSign(term) + formatDuration(Math.abs(seconds))}
    />
  );
}
