import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/StatusLabel';

const TONE_BY_STATE = { draft: 'warning', finalized: 'success' };

export function PeriodStateLabel({ state }) {
  const { t } = useTranslation();
  return <StatusLabel label={t(`payroll.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
