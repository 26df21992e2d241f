import { ApplyLeaveScreen } from '../../screens/employee/leaveRequests/ApplyLeaveScreen';
import { MyLeaveScreen } from '../../screens/employee/leaveRequests/MyLeaveScreen';
import { ApprovalsScreen } from '../../screens/manager/approvals/ApprovalsScreen';

export const leaveRequestRoutes = [
  { name: 'ApplyLeave', path: 'leave/apply', component: ApplyLeaveScreen },
  { name: 'MyLeave', path: 'leave/requests', component: MyLeaveScreen },
  {
    name: 'Approvals',
    path: 'approvals',
    component: ApprovalsScreen,
    permission: 'requests.decide',
  },
];
