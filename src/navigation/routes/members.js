import { EditMemberScreen } from '../../screens/admin/members/EditMemberScreen';
import { InviteMemberScreen } from '../../screens/admin/members/InviteMemberScreen';
import { TeamsScreen } from '../../screens/admin/members/TeamsScreen';
import { EmployeeScreen } from '../../screens/manager/employees/EmployeeScreen';
import { EmployeesScreen } from '../../screens/manager/employees/EmployeesScreen';

const adminRoutes = [
  { name: 'InviteMember', path: 'employees/new', component: InviteMemberScreen },
  { name: 'EditMember', path: 'employees/:id/edit/:section', component: EditMemberScreen },
  { name: 'Teams', path: 'teams', component: TeamsScreen },
];

export const staffRoutes = [
  { name: 'Employees', path: 'employees', component: EmployeesScreen, permission: 'team.manage' },
  { name: 'Employee', path: 'employees/:id', component: EmployeeScreen },
  ...adminRoutes.map(route => ({ ...route, permission: 'org.manage' })),
];
