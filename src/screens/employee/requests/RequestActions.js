import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useCancelRequest } from '../../../queries/requests';
import { showErrorToast, showToast } from '../../../utils/toast';
import { RequestDecisionSheet } from './RequestDecisionSheet';

export function RequestActions({ request }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const cancelRequest = useCancelRequest(request.id);
  const [isDeciding, setIsDeciding] = useState(false);

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('requests.cancelTitle'),
      text: t('requests.cancelText'),
      confirmLabel: t('requests.confirmCancel'),
      cancelLabel: t('requests.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelRequest
        .mutateAsync()
        .then(() => showToast(t('requests.cancelled')), showErrorToast);
    }
  }

  return (
    <>
      <ButtonRow>
        {request.canCancel ? (
          <ActionButton
            variant="danger"
            label={t('requests.cancel')}
            isLoading={cancelRequest.isPending}
            onPress={confirmCancellation}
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
