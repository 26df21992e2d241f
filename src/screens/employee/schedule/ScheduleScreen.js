import { getWeekKey, getWeekRange } from '@hourwell/domain/time';
import { useDateParam } from '../../../hooks/useDateParam';
import { useHasPermission, useViewer } from '../../../queries/viewer';
import { TeamSchedule } from '../../manager/schedule/TeamSchedule';
import { MySchedule } from './MySchedule';

export function ScheduleScreen() {
  const { weekStart } = useViewer().org;
  const [date, setDate] = useDateParam();
  const week = { ...getWeekRange(date, weekStart), key: getWeekKey(date, weekStart) };
  const Schedule = useHasPermission('team.manage') ? TeamSchedule : MySchedule;

  return <Schedule week={week} date={date} onDateChange={setDate} />;
}
