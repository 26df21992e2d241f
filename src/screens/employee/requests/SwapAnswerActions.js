import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { useDeclineSwap } from '../../../queries/requests';
import { SwapAcceptanceSheet } from './SwapAcceptanceSheet';

export function SwapAnswerActions({ request }) {
  const { t } = useTranslation();
  const declineSwap = useDeclineSwap(request.id);
  const [isAccepting, setIsAccepting] = useState(false);

  return (
    <>
      <ButtonRow>
        <DestructiveButton
          label={t('requests.swap.decline')}
          confirmation={{
            title: t('requests.swap.declineTitle'),
            text: t('requests.swap.declineText', { name: request.fullName }),
            confirmLabel: t('requests.swap.confirmDecline'),
          }}
          successText={t('requests.swap.declined')}
          mutation={declineSwap}
        />
        {request.staleCode ? null : (
          <ActionButton label={t('requests.swap.accept')} onPress={() => setIsAccepting(true)} />
        )}
      </ButtonRow>
      {isAccepting ? (
        <SwapAcceptanceSheet request={request} onClose={() => setIsAccepting(false)} />
      ) : null}
    </>
  );
}
