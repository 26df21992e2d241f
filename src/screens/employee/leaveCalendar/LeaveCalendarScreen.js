import { formatDate } from '@hourwell/domain/format';
import { getPermissionScope } from '@hourwell/domain/permissions';
import { addMonthsToDate, getMonthRange } from '@hourwell/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { DateStepper } from '../../../components/DateStepper';
import { QueryList } from '../../../components/QueryList';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SectionHeader } from '../../../components/SectionHeader';
import { TeamFilter } from '../../../components/TeamFilter';
import { useDateParam } from '../../../hooks/useDateParam';
import { useAbsences, useLeaveCalendar } from '../../../queries/leaveRequests';
import { useHasPermission, useViewer } from '../../../queries/viewer';
import { AbsenceItem, getAbsenceKey } from './AbsenceItem';
import { MonthGrid } from './MonthGrid';

export function LeaveCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const [date, setDate] = useDateParam();
  const [team, setTeam] = useState(null);
  const canReadAllTeams = getPermissionScope(useViewer().member, 'records.read') === 'all';
  const formRouteName = useHasPermission('requests.decide') ? 'RecordLeave' : 'ApplyLeave';

  const month = getMonthRange(date);
  const calendarQuery = useLeaveCalendar({ ...month, teamId: team?.id });
  const absencesQuery = useAbsences({ date, teamId: team?.id });
  const days = calendarQuery.data?.items;
  const holidayName = days?.find(day => day.date === date).holidayName;

  const header = (
    <>
      <DateStepper
        date={date}
        title={formatDate(date, 'MMMM yyyy')}
        previous={{ label: t('common.previousMonth'), date: addMonthsToDate(date, -1) }}
        next={{ label: t('common.nextMonth'), date: addMonthsToDate(date, 1) }}
        onChange={setDate}
      />
      {canReadAllTeams ? <TeamFilter team={team} onChange={setTeam} /> : null}
      {calendarQuery.isLoadingError ? (
        <QueryPlaceholder query={calendarQuery} />
      ) : (
        <MonthGrid month={month} days={days} selectedDate={date} onSelect={setDate} />
      )}
      <SectionHeader
        title={formatDate(date, 'EEEE d MMMM')}
        action={{
          label: t(`screens.${formRouteName}`),
          onPress: () => navigation.navigate(formRouteName, { date }),
        }}
      />
      {holidayName ? <Callout icon="flag" text={holidayName} /> : null}
    </>
  );

  return (
    <QueryList
      isWide
      query={absencesQuery}
      header={header}
      getKey={getAbsenceKey}
      empty={{ icon: 'users', title: t('leaveCalendar.empty'), text: t('leaveCalendar.emptyHint') }}
      renderItem={({ item }) => (
        <AbsenceItem
          absence={item}
          onPress={
            item.leaveRequestId &&
            (() => navigation.navigate('LeaveRequest', { id: item.leaveRequestId }))
          }
        />
      )}
    />
  );
}
