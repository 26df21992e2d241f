import { ActionButton } from '../../../components/ActionButton';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { showErrorToast, showToast } from '../../../utils/toast';

/** Cancels or declines a request through `mutation`, after the dialog that `confirmation` describes. */
export function EndRequestButton({ label, confirmation, successText, mutation }) {
  const confirm = useConfirmation();

  async function endRequest() {
    if (await confirm({ ...confirmation, isDestructive: true })) {
      await mutation.mutateAsync().then(() => showToast(successText), showErrorToast);
    }
  }

  return (
    <ActionButton
      variant="danger"
      label={label}
      isLoading={mutation.isPending}
      onPress={endRequest}
    />
  );
}
