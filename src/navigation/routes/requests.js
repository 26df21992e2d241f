import { RequestDetailScreen } from '../../screens/employee/requests/RequestDetailScreen';
import { RequestsScreen } from '../../screens/employee/requests/RequestsScreen';
import { ShiftChangeScreen } from '../../screens/employee/requests/ShiftChangeScreen';
import { ShiftSwapScreen } from '../../screens/employee/requests/ShiftSwapScreen';

export const requestRoutes = [
  { name: 'Requests', path: 'requests', component: RequestsScreen },
  { name: 'RequestDetail', path: 'requests/:id', component: RequestDetailScreen },
  { name: 'ShiftSwap', path: 'shift-swap', component: ShiftSwapScreen },
  { name: 'ShiftChange', path: 'shift-change', component: ShiftChangeScreen },
];
