import { MenuItem } from '../../../components/MenuItem';

export function ReviewMenuItem() {
  return <MenuItem routeName="PunchReview" icon="flag" />;
}
