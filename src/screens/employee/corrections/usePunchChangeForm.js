import { punchCorrectionSchema } from '@hourwell/domain/punches/schemas';
import { requestSchema } from '@hourwell/domain/requests/schemas';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { useCorrectPunch } from '../../../queries/punchReviews';
import { useSubmitRequest } from '../../../queries/requests';
import { showToast } from '../../../utils/toast';

/** A form with a `reason`. A reviewer's change applies at once, and anyone else's is a request. */
export function usePunchChangeForm({
  memberId,
  isReviewer,
  conflictIds,
  defaultValues,
  buildChange,
  savedText,
  onSuccess,
}) {
  const { t } = useTranslation();
  const correctPunch = useCorrectPunch();
  const submitRequest = useSubmitRequest();
  const fixedInput = isReviewer ? { memberId, conflictIds } : { kind: 'punchCorrection' };

  return useApiForm({
    schema: isReviewer ? punchCorrectionSchema : requestSchema,
    defaultValues: { ...defaultValues, reason: '' },
    buildInput: values => ({ ...fixedInput, reason: values.reason, payload: buildChange(values) }),
    mutation: isReviewer ? correctPunch : submitRequest,
    onSuccess() {
      showToast(isReviewer ? savedText : t('corrections.sent'));
      onSuccess();
    },
  });
}
