import { showErrorToast, showToast } from '../utils/toast';
import { ActionButton } from './ActionButton';
import { useConfirmation } from './ConfirmationProvider';

/** Runs `mutation` after the dialog that `confirmation` describes, and reports the result in a toast. */
export function DestructiveButton({ label, confirmation, mutation, successText, onSuccess }) {
  const confirm = useConfirmation();

  function reportSuccess() {
    showToast(successText);
    onSuccess?.();
  }

  async function confirmMutation() {
    if (await confirm({ ...confirmation, isDestructive: true })) {
      // The callbacks of `mutate` would not run if a realtime event unmounted this button first.
      await mutation.mutateAsync().then(reportSuccess, showErrorToast);
    }
  }

  return (
    <ActionButton
      variant="danger"
      label={label}
      isLoading={mutation.isPending}
      onPress={confirmMutation}
    />
  );
}
