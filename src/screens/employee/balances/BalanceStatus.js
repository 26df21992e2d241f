import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/StatusLabel';

/** Says that a balance is at its cap or about to lose days. Renders nothing otherwise. */
export function BalanceStatus({ balance: { isAtCap, upcomingLoss } }) {
  const { t } = useTranslation();

  if (upcomingLoss?.cause === 'expiry') {
    return <StatusLabel tone="warning" label={t('leave.status.expiring')} />;
  }
  if (isAtCap) {
    return <StatusLabel tone="warning" label={t('leave.status.atCap')} />;
  }
  return upcomingLoss ? <StatusLabel tone="warning" label={t('leave.status.nearCap')} /> : null;
}
