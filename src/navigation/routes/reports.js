import { ReportScreen } from '../../screens/manager/reports/ReportScreen';
import { ReportSnapshotScreen } from '../../screens/manager/reports/ReportSnapshotScreen';
import { ReportsScreen } from '../../screens/manager/reports/ReportsScreen';

const permission = 'reports.read';

export const reportRoutes = [
  { name: 'Reports', path: 'reports', component: ReportsScreen, permission },
  { name: 'Report', path: 'reports/:type', component: ReportScreen, permission },
  {
    name: 'ReportSnapshot',
    path: 'report-shares/:shareId',
    component: ReportSnapshotScreen,
    permission,
  },
];
