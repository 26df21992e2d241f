import { TimesheetScreen } from '../../screens/employee/timesheet/TimesheetScreen';
import { AttendanceScreen } from '../../screens/manager/attendance/AttendanceScreen';

export const timesheetRoutes = [
  { name: 'Timesheet', path: 'timesheet', component: TimesheetScreen },
  {
    name: 'Attendance',
    path: 'attendance',
    component: AttendanceScreen,
    permission: 'team.manage',
  },
];
