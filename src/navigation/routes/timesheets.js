import { TimesheetScreen } from '../../screens/employee/timesheet/TimesheetScreen';
import { AttendanceScreen } from '../../screens/manager/attendance/AttendanceScreen';
import { TeamTimesheetsScreen } from '../../screens/manager/teamTimesheets/TeamTimesheetsScreen';

export const timesheetRoutes = [
  { name: 'Timesheet', path: 'timesheet', component: TimesheetScreen },
  {
    name: 'Attendance',
    path: 'attendance',
    component: AttendanceScreen,
    permission: 'team.manage',
  },
  {
    name: 'TeamTimesheets',
    path: 'team-timesheets',
    component: TeamTimesheetsScreen,
    permission: 'team.manage',
  },
];
