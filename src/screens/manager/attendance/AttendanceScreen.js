import { ATTENDANCE_STATUSES } from '@hourwell/domain/attendance/schemas';
import { sumBy } from '@hourwell/domain/collections';
import { formatDate } from '@hourwell/domain/format';
import { addDaysToDate } from '@hourwell/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStepper } from '../../../components/DateStepper';
import { FilterTabs } from '../../../components/FilterTabs';
import { QueryList } from '../../../components/QueryList';
import { StaffFilters } from '../../../components/StaffFilters';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useDateParam } from '../../../hooks/useDateParam';
import { useAttendance } from '../../../queries/attendance';
import { useViewer } from '../../../queries/viewer';
import { AttendanceListItem } from './AttendanceListItem';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const [date, setDate] = useDateParam();
  const [status, setStatus] = useState(null);
  const [team, setTeam] = useState(null);
  const [search, setSearch] = useState('');
  const attendanceQuery = useAttendance({ date, status, search, teamId: team?.id });

  return (
    <QueryList
      query={attendanceQuery}
      getKey={item => item.memberId}
      header={
        <>
          <DayStepper date={date} onChange={setDate} />
          <StaffFilters team={team} onTeamChange={setTeam} onSearch={setSearch} />
          <StatusTabs counts={attendanceQuery.data?.counts} status={status} onChange={setStatus} />
          <TimeZoneNote />
        </>
      }
      empty={{ icon: 'users', title: t('attendance.empty'), text: t('attendance.emptyHint') }}
      renderItem={({ item }) => <AttendanceListItem item={item} date={date} />}
    />
  );
}

function DayStepper({ date, onChange }) {
  const { t } = useTranslation();
  const { today } = useViewer();

  return (
    <DateStepper
      date={date}
      title={formatDate(date)}
      caption={date === today ? t('common.today') : formatDate(date, 'yyyy')}
      previous={{ label: t('attendance.previousDay'), date: addDaysToDate(date, -1) }}
      next={{ label: t('attendance.nextDay'), date: addDaysToDate(date, 1) }}
      onChange={onChange}
    />
  );
}

/** Leaves out the statuses that nobody has, so the others fit on a phone. */
function StatusTabs({ counts, status, onChange }) {
  const { t } = useTranslation();
  const memberCount = counts && sumBy(ATTENDANCE_STATUSES, value => counts[value]);
  const statusOptions = ATTENDANCE_STATUSES.map(value => ({
    value,
    label: t(`attendance.statuses.${value}`),
    count: counts?.[value],
  })).filter(option => option.count > 0 || option.value === status);

  return (
    <FilterTabs
      options={[{ value: null, label: t('attendance.all'), count: memberCount }, ...statusOptions]}
      value={status}
      onChange={onChange}
    />
  );
}
