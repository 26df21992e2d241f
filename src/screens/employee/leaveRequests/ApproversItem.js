import { useTranslation } from 'react-i18next';
import { ListItem } from '../../../components/ListItem';

/** Names who is asked to decide. `approvers` is empty for an admin who decides alone. */
export function ApproversItem({ approvers, ...listItemProps }) {
  const { t } = useTranslation();
  const names = approvers.map(approver => approver.fullName).join(', ');

  return <ListItem {...listItemProps} value={names || t('leaveRequests.soleAdmin')} />;
}
