import { LeaveCalendarScreen } from '../../screens/employee/leaveCalendar/LeaveCalendarScreen';
import { ApplyLeaveScreen } from '../../screens/employee/leaveRequests/ApplyLeaveScreen';
import { LeaveRequestScreen } from '../../screens/employee/leaveRequests/LeaveRequestScreen';
import { MyLeaveScreen } from '../../screens/employee/leaveRequests/MyLeaveScreen';
import { ApprovalsScreen } from '../../screens/manager/approvals/ApprovalsScreen';

export const leaveRequestRoutes = [
  { name: 'ApplyLeave', path: 'leave/apply', component: ApplyLeaveScreen },
  { name: 'MyLeave', path: 'leave/requests', component: MyLeaveScreen },
  { name: 'LeaveRequest', path: 'leave/requests/:id', component: LeaveRequestScreen },
  { name: 'LeaveCalendar', path: 'leave/calendar', component: LeaveCalendarScreen },
  {
    name: 'RecordLeave',
    path: 'leave/record',
    component: ApplyLeaveScreen,
    permission: 'requests.decide',
  },
  {
    name: 'Approvals',
    path: 'approvals',
    component: ApprovalsScreen,
    permission: 'requests.decide',
  },
];
