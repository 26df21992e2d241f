import { shiftCreationSchema } from '@hourwell/domain/shifts/schemas';
import { getShiftInstants, isOvernightShift } from '@hourwell/domain/shifts/times';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useApiForm } from '../../../hooks/useApiForm';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';

// The HH:mm fields are named `start` and `end`, so that the API's issues appear beside them.
function buildShiftInput({ date, start, end, breakMin, ...fields }, timezone) {
  const instants = getShiftInstants({ date, startTime: start, endTime: end }, timezone);
  return {
    ...fields,
    start: instants.start.toISOString(),
    end: instants.end.toISOString(),
    breakMin: breakMin ?? 0,
  };
}

/** `shift` holds the initial values. `onSaved` receives the date of the saved shift. */
export function ShiftFormSheet({ shift, fullName, mutation, onSaved, ...sheetProps }) {
  const { t } = useTranslation();
  const { timezone } = useViewer().org;
  const { memberId, date, startTime: start, endTime: end, breakMin, label } = shift;
  const form = useApiForm({
    schema: shiftCreationSchema,
    defaultValues: { memberId, date, start, end, breakMin, label },
    buildInput: values => buildShiftInput(values, timezone),
    mutation,
    onSuccess(_, values) {
      showToast(t('schedule.saved'));
      onSaved(values.date);
    },
  });
  const [startTime, endTime] = useWatch({ control: form.control, name: ['start', 'end'] });

  return (
    <FormSheet form={form} submitLabel={t('schedule.saveShift')} {...sheetProps}>
      <FormMemberSelect
        form={form}
        name="memberId"
        label={t('schedule.member')}
        group="managed"
        initialName={fullName}
      />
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
      <FieldRow>
        <FormNumberInput
          form={form}
          name="breakMin"
          label={t('schedule.break')}
          keyboardType="number-pad"
        />
        <FormTextInput form={form} name="label" label={t('schedule.label')} />
      </FieldRow>
      <TimeZoneNote />
    </FormSheet>
  );
}
