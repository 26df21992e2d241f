import { OrgSettingsScreen } from '../../screens/admin/org/OrgSettingsScreen';
import { NotificationSettingsScreen } from '../../screens/employee/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../../screens/employee/settings/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  {
    name: 'NotificationSettings',
    path: 'settings/notifications',
    component: NotificationSettingsScreen,
  },
  {
    name: 'OrgSettings',
    path: 'settings/organization',
    component: OrgSettingsScreen,
    permission: 'org.manage',
  },
];
