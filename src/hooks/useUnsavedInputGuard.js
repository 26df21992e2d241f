import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks for confirmation before the screen is removed while `hasUnsavedInput` is true. */
export function useUnsavedInputGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
