import { useTranslation } from 'react-i18next';
import { StatusLabel } from './StatusLabel';

const TONE_BY_STATE = {
  pending: 'warning',
  approved: 'success',
  denied: 'danger',
  cancelled: 'neutral',
};

export function RequestStateLabel({ state }) {
  const { t } = useTranslation();
  return <StatusLabel label={t(`requestStates.${state}`)} tone={TONE_BY_STATE[state]} />;
}
