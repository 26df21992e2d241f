import { ImportStaffScreen } from '../../screens/admin/staffFiles/ImportStaffScreen';

export const staffFileRoutes = [
  {
    name: 'ImportStaff',
    path: 'employees/import',
    component: ImportStaffScreen,
    permission: 'org.manage',
  },
];
