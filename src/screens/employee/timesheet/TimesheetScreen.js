import { getWeekRange } from '@hourwell/domain/time';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryView } from '../../../components/QueryView';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { WeekStepper } from '../../../components/WeekStepper';
import { useDateParam } from '../../../hooks/useDateParam';
import { useTimesheet } from '../../../queries/timesheets';
import { useViewer } from '../../../queries/viewer';
import { DayListItem } from './DayListItem';
import { DaySheet } from './DaySheet';
import { WeekTotals } from './WeekTotals';

export function TimesheetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { member, org } = useViewer();
  const [date, setDate] = useDateParam();
  const memberId = route.params?.memberId ?? member.id;
  const timesheetQuery = useTimesheet(memberId, getWeekRange(date, org.weekStart));

  const title =
    memberId === member.id
      ? t('screens.Timesheet')
      : (timesheetQuery.data?.fullName ?? t('timesheets.title'));
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Page>
      <WeekStepper date={date} onChange={setDate} />
      <QueryView query={timesheetQuery}>
        {timesheet => (
          <>
            <WeekTotals timesheet={timesheet} />
            <DayList timesheet={timesheet} />
            <TimeZoneNote />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function DayList({ timesheet }) {
  const { t } = useTranslation();
  const { org } = useViewer();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedDay = timesheet.dailyTotals.find(day => day.date === selectedDate);

  return (
    <>
      <ListSection note={t('timesheets.overtimeRule', { hours: org.overtimeWeeklyHours })}>
        {timesheet.dailyTotals.map(day => (
          <DayListItem key={day.date} day={day} onPress={() => setSelectedDate(day.date)} />
        ))}
      </ListSection>
      {selectedDay ? (
        <DaySheet timesheet={timesheet} day={selectedDay} onClose={() => setSelectedDate(null)} />
      ) : null}
    </>
  );
}
