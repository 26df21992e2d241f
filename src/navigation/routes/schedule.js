import { ScheduleScreen } from '../../screens/employee/schedule/ScheduleScreen';

export const scheduleRoutes = [{ name: 'Schedule', path: 'schedule', component: ScheduleScreen }];
