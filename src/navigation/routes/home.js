import { HomeScreen } from '../../screens/employee/home/HomeScreen';
import { NotificationsScreen } from '../../screens/employee/notifications/NotificationsScreen';

export const homeRoutes = [
  { name: 'Home', path: '', component: HomeScreen, options: { headerShown: false } },
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
];
