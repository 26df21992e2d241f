import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { useCancelRequest } from '../../../queries/requests';
import { RequestDecisionSheet } from './RequestDecisionSheet';

export function RequestActions({ request }) {
  const { t } = useTranslation();
  const cancelRequest = useCancelRequest(request.id);
  const [isDeciding, setIsDeciding] = useState(false);

  return (
    <>
      <ButtonRow>
        {request.canCancel ? (
          <DestructiveButton
            label={t('requests.cancel')}
            confirmation={{
              title: t('requests.cancelTitle'),
              text: t('requests.cancelText'),
              confirmLabel: t('requests.confirmCancel'),
              cancelLabel: t('requests.keep'),
            }}
            successText={t('requests.cancelled')}
            mutation={cancelRequest}
          />
        ) : null}
        {request.canDecide ? (
          <ActionButton label={t('requests.decide')} onPress={() => setIsDeciding(true)} />
        ) : null}
      </ButtonRow>
      {isDeciding ? (
        <RequestDecisionSheet request={request} onClose={() => setIsDeciding(false)} />
      ) : null}
    </>
  );
}
