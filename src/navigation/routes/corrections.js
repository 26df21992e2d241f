import { PunchCorrectionScreen } from '../../screens/employee/corrections/PunchCorrectionScreen';
import { PunchDetailScreen } from '../../screens/employee/corrections/PunchDetailScreen';
import { PunchReviewScreen } from '../../screens/manager/review/PunchReviewScreen';

export const correctionRoutes = [
  { name: 'PunchDetail', path: 'punches/:id', component: PunchDetailScreen },
  { name: 'PunchCorrection', path: 'punch-correction', component: PunchCorrectionScreen },
  {
    name: 'PunchReview',
    path: 'punch-review',
    component: PunchReviewScreen,
    permission: 'team.manage',
  },
];
