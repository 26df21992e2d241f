import { holidaySchema } from '@hourwell/domain/holidays/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAddHoliday } from '../../../queries/holidays';
import { showToast } from '../../../utils/toast';

export function HolidaySheet({ onAdded, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: holidaySchema,
    defaultValues: { name: '', date: null },
    mutation: useAddHoliday(),
    onSuccess(holiday) {
      showToast(t('leave.holidays.added', { count: 1 }));
      onAdded(holiday);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('leave.holidays.addOne')}
      submitLabel={t('leave.holidays.submit', { count: 1 })}
      onClose={onClose}
    >
      <FormTextInput form={form} name="name" label={t('leave.name')} />
      <FormDateTimeInput
        form={form}
        name="date"
        label={t('leave.holidays.date')}
        hint={t('leave.holidays.recountNote')}
      />
    </FormSheet>
  );
}
