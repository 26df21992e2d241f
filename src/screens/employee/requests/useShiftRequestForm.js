import { requestSchema } from '@hourwell/domain/requests/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSubmitRequest } from '../../../queries/requests';
import { showToast } from '../../../utils/toast';

/** Returns a form that files a request of `kind`, and then gives way to that request's screen. */
export function useShiftRequestForm({
  kind,
  defaultValues,
  buildPayload = values => values.payload,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useApiForm({
    schema: requestSchema,
    defaultValues: { ...defaultValues, reason: '' },
    buildInput: values => ({ kind, reason: values.reason, payload: buildPayload(values) }),
    mutation: useSubmitRequest(),
    onSuccess({ id }) {
      showToast(t('requests.sent'));
      navigation.replace('RequestDetail', { id });
    },
  });
}
