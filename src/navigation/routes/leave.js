import { EditLeaveTypeScreen } from '../../screens/admin/leave/EditLeaveTypeScreen';
import { EditPolicyScreen } from '../../screens/admin/leave/EditPolicyScreen';
import { LeaveTypeForm } from '../../screens/admin/leave/LeaveTypeForm';
import { PublicHolidaysScreen } from '../../screens/admin/leave/PublicHolidaysScreen';
import { BalancesScreen } from '../../screens/employee/balances/BalancesScreen';
import { StatementScreen } from '../../screens/employee/balances/StatementScreen';
import { LeavePolicyScreen } from '../../screens/employee/policy/LeavePolicyScreen';
import { TeamBalancesScreen } from '../../screens/manager/balances/TeamBalancesScreen';

const adminRoutes = [
  { name: 'EditPolicy', path: 'leave/policy/edit', component: EditPolicyScreen },
  { name: 'NewLeaveType', path: 'leave/types/new', component: LeaveTypeForm },
  { name: 'EditLeaveType', path: 'leave/types/:id', component: EditLeaveTypeScreen },
  { name: 'PublicHolidays', path: 'leave/public-holidays', component: PublicHolidaysScreen },
];

export const leaveRoutes = [
  { name: 'Balances', path: 'leave/balances', component: BalancesScreen },
  { name: 'Statement', path: 'leave/statement/:memberId/:leaveTypeId', component: StatementScreen },
  { name: 'LeavePolicy', path: 'leave/policy', component: LeavePolicyScreen },
  {
    name: 'TeamBalances',
    path: 'leave/team-balances',
    component: TeamBalancesScreen,
    permission: 'team.manage',
  },
  ...adminRoutes.map(route => ({ ...route, permission: 'org.manage' })),
];
