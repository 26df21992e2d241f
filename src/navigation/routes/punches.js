import { PunchScreen } from '../../screens/employee/punch/PunchScreen';

export const punchRoutes = [{ name: 'Punch', path: 'punch', component: PunchScreen }];
