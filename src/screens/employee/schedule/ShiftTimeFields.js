import { getShiftInstants, isOvernightShift } from '@hourwell/domain/shifts/times';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';

/** Converts the values of ShiftTimeFields to the API's `start` and `end`. */
export function buildTimesInput({ date, start, end }, timezone) {
  const instants = getShiftInstants({ date, startTime: start, endTime: end }, timezone);
  return { start: instants.start.toISOString(), end: instants.end.toISOString() };
}

/** The HH:mm fields are named `start` and `end`, so that the API's issues appear beside them. */
export function ShiftTimeFields({ form }) {
  const { t } = useTranslation();
  const [startTime, endTime] = useWatch({ control: form.control, name: ['start', 'end'] });

  return (
    <>
      <FormDateTimeInput form={form} name="date" label={t('schedule.date')} />
      <FieldRow>
        <FormDateTimeInput form={form} name="start" mode="time" label={t('schedule.start')} />
        <FormDateTimeInput
          form={form}
          name="end"
          mode="time"
          label={t('schedule.end')}
          hint={isOvernightShift({ startTime, endTime }) ? t('schedule.overnight') : undefined}
        />
      </FieldRow>
    </>
  );
}
