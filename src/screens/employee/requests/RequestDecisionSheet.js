import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DecisionSheet } from '../../../components/DecisionSheet';
import { useDecideRequest } from '../../../queries/requests';
import { viewByKind } from './kinds';

export function RequestDecisionSheet({ request, onClose }) {
  const { t } = useTranslation();
  const decideRequest = useDecideRequest(request.id);
  const { getTitleKey, Sections } = viewByKind[request.kind];

  return (
    <DecisionSheet
      title={request.fullName}
      subtitle={t(getTitleKey(request))}
      mutation={decideRequest}
      onClose={onClose}
    >
      <AppText>{t('corrections.quote', { text: request.reason })}</AppText>
      <Sections request={request} />
    </DecisionSheet>
  );
}
