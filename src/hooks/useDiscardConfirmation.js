import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmationProvider';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirmation();

  return () =>
    confirm({
      title: t('common.discardTitle'),
      text: t('common.discardText'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
