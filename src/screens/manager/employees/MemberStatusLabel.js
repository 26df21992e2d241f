import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/StatusLabel';

const TONE_BY_STATUS = { invited: 'warning', inactive: 'neutral' };

/** Renders nothing for an active member. */
export function MemberStatusLabel({ status }) {
  const { t } = useTranslation();

  return status === 'active' ? null : (
    <StatusLabel tone={TONE_BY_STATUS[status]} label={t(`members.statuses.${status}`)} />
  );
}
