import { InviteMemberScreen } from '../../screens/admin/members/InviteMemberScreen';

export const staffRoutes = [
  {
    name: 'InviteMember',
    path: 'employees/new',
    component: InviteMemberScreen,
    permission: 'org.manage',
  },
];
