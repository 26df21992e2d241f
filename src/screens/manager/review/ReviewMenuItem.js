import { MenuItem } from '../../../components/MenuItem';
import { useReviewCount } from '../../../queries/punchReviews';

export function ReviewMenuItem() {
  return <MenuItem routeName="PunchReview" icon="flag" count={useReviewCount().data?.count} />;
}
