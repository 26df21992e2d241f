import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { MenuItem } from '../../../components/MenuItem';
import { useApprovalCounts } from '../../../queries/approvals';
import { useReviewCount } from '../../../queries/punchReviews';

export function WaitingSection() {
  const { t } = useTranslation();
  const approvalCount = useApprovalCounts().data?.total;
  const reviewCount = useReviewCount().data?.count;
  const getCountProps = count => (count === 0 ? { value: t('common.none') } : { count });

  return (
    <ListSection title={t('home.waiting')}>
      <MenuItem routeName="Approvals" icon="check-square" {...getCountProps(approvalCount)} />
      <MenuItem routeName="PunchReview" icon="flag" {...getCountProps(reviewCount)} />
    </ListSection>
  );
}
