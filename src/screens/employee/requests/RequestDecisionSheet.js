import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DecisionSheet } from '../../../components/DecisionSheet';
import { useDecideRequest, useRequest } from '../../../queries/requests';
import { viewByKind } from './kinds';

/** `request` is a list item, which is shown until the request's live detail has loaded. */
export function RequestDecisionSheet({ request: listedRequest, onClose }) {
  const { t } = useTranslation();
  const request = useRequest(listedRequest.id).data ?? listedRequest;
  const decideRequest = useDecideRequest(request.id);
  const { getTitleKey, Sections } = viewByKind[request.kind];

  return (
    <DecisionSheet
      title={request.fullName}
      subtitle={t(getTitleKey(request))}
      request={request}
      mutation={decideRequest}
      onClose={onClose}
    >
      <AppText>{t('common.quote', { text: request.reason })}</AppText>
      <Sections request={request} />
    </DecisionSheet>
  );
}
