import { getShiftWallClock } from '@hourwell/domain/shifts/times';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../../components/form/FormPage';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { useViewer } from '../../../queries/viewer';
import { ShiftTimeFields, buildTimesInput } from '../schedule/ShiftTimeFields';
import { FormShiftSelect } from './FormShiftSelect';
import { UpcomingShiftsView } from './UpcomingShiftsView';
import { useShiftRequestForm } from './useShiftRequestForm';

export function ShiftChangeScreen() {
  return <UpcomingShiftsView>{formProps => <ShiftChangeForm {...formProps} />}</UpcomingShiftsView>;
}

function getTimeValues(shift, timezone) {
  const { date, startTime, endTime } = getShiftWallClock(shift, timezone);
  return { date, start: startTime, end: endTime };
}

function ShiftChangeForm({ shifts, initialShift }) {
  const { t } = useTranslation();
  const { timezone } = useViewer().org;
  const form = useShiftRequestForm({
    kind: 'change',
    defaultValues: { shiftId: initialShift.id, ...getTimeValues(initialShift, timezone) },
    buildPayload: values => ({ shiftId: values.shiftId, ...buildTimesInput(values, timezone) }),
  });

  const shiftId = useWatch({ control: form.control, name: 'shiftId' });
  const fillTimeFields = useEffectEvent(() => {
    const shift = shifts.find(({ id }) => id === shiftId);
    for (const [name, value] of Object.entries(getTimeValues(shift, timezone))) {
      form.setValue(name, value);
    }
  });
  useEffect(() => fillTimeFields(), [shiftId]);

  return (
    <FormPage form={form} submitLabel={t('requests.send')}>
      <FormShiftSelect
        form={form}
        name="shiftId"
        label={t('requests.shift')}
        hint={t('requests.change.shiftHint')}
        shifts={shifts}
      />
      <ShiftTimeFields form={form} />
      <FormTextInput
        form={form}
        name="reason"
        label={t('requests.reason')}
        hint={t('requests.change.reasonHint')}
        multiline
      />
      <TimeZoneNote />
    </FormPage>
  );
}
