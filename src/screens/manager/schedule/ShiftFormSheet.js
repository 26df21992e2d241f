import { shiftCreationSchema } from '@hourwell/domain/shifts/schemas';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useApiForm } from '../../../hooks/useApiForm';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';
import { ShiftTimeFields, buildTimesInput } from '../../employee/schedule/ShiftTimeFields';

function buildShiftInput({ memberId, breakMin, label, ...timeValues }, timezone) {
  return { memberId, label, breakMin: breakMin ?? 0, ...buildTimesInput(timeValues, timezone) };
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

  return (
    <FormSheet form={form} submitLabel={t('schedule.saveShift')} {...sheetProps}>
      <FormMemberSelect
        form={form}
        name="memberId"
        label={t('schedule.member')}
        group="managed"
        initialName={fullName}
      />
      <ShiftTimeFields form={form} />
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
