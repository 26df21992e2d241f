import { AdjustBalanceScreen } from '../../screens/admin/leave/AdjustBalanceScreen';
import { NewLeaveTypeScreen } from '../../screens/admin/leave/NewLeaveTypeScreen';

export const leaveRoutes = [
  {
    name: 'NewLeaveType',
    path: 'leave/types/new',
    component: NewLeaveTypeScreen,
    permission: 'org.manage',
  },
  {
    name: 'AdjustBalance',
    path: 'leave/adjust',
    component: AdjustBalanceScreen,
    permission: 'org.manage',
  },
];
