import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListSection';
import { ApprovalsMenuItem } from '../../manager/approvals/ApprovalsMenuItem';
import { ReviewMenuItem } from '../../manager/review/ReviewMenuItem';

export function WaitingSection() {
  const { t } = useTranslation();

  return (
    <ListSection title={t('home.waiting')}>
      <ApprovalsMenuItem />
      <ReviewMenuItem />
    </ListSection>
  );
}
