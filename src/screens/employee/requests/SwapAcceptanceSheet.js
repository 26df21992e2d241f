import { swapAcceptanceSchema } from '@hourwell/domain/requests/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { QueryView } from '../../../components/QueryView';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAcceptSwap } from '../../../queries/requests';
import { useMyUpcomingShifts } from '../../../queries/shifts';
import { showToast } from '../../../utils/toast';
import { FormShiftSelect } from './FormShiftSelect';
import { useShiftFormatter } from './useShiftFormatter';

export function SwapAcceptanceSheet({ request, onClose }) {
  const { t } = useTranslation();
  const formatShift = useShiftFormatter();
  const shiftsQuery = useMyUpcomingShifts();
  const form = useApiForm({
    schema: swapAcceptanceSchema,
    defaultValues: { returnShiftId: null },
    mutation: useAcceptSwap(request.id),
    onSuccess() {
      showToast(t('requests.swap.accepted'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('requests.swap.acceptTitle')}
      subtitle={formatShift(request.snapshot.shift)}
      submitLabel={t('requests.swap.confirmAccept')}
      onClose={onClose}
    >
      <QueryView query={shiftsQuery}>
        {shifts => (
          <FormShiftSelect
            form={form}
            name="returnShiftId"
            label={t('requests.swap.returnShift')}
            hint={t('requests.swap.returnShiftHint', { name: request.fullName })}
            shifts={shifts}
            noneLabel={t('requests.swap.noReturnShift')}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}
