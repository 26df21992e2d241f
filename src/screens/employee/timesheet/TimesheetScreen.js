import { formatDate, formatHours } from '@hourwell/domain/format';
import { getWeekRange } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { MetricRow } from '../../../components/MetricRow';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { WeekStepper } from '../../../components/WeekStepper';
import { useDateParam } from '../../../hooks/useDateParam';
import { useTimesheet } from '../../../queries/timesheets';
import { useViewer } from '../../../queries/viewer';

export function TimesheetScreen() {
  const { t } = useTranslation();
  const { member, org } = useViewer();
  const [date, setDate] = useDateParam();
  const timesheetQuery = useTimesheet(member.id, getWeekRange(date, org.weekStart));

  return (
    <Page>
      <WeekStepper date={date} onChange={setDate} />
      <QueryView query={timesheetQuery}>
        {({ dailyTotals, totalHours }) => (
          <>
            <MetricRow
              metrics={[{ label: t('timesheets.weekTotal'), value: formatHours(totalHours) }]}
            />
            <ListSection>
              {dailyTotals.map(day => (
                <ListItem
                  key={day.date}
                  title={formatDate(day.date)}
                  value={formatHours(day.hours)}
                />
              ))}
            </ListSection>
          </>
        )}
      </QueryView>
    </Page>
  );
}
