import { RequestDetailScreen } from '../../screens/employee/requests/RequestDetailScreen';
import { RequestsScreen } from '../../screens/employee/requests/RequestsScreen';

export const requestRoutes = [
  { name: 'Requests', path: 'requests', component: RequestsScreen },
  { name: 'RequestDetail', path: 'requests/:id', component: RequestDetailScreen },
];
