import { useTranslation } from 'react-i18next';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormPage } from '../../../components/form/FormPage';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { FormShiftSelect } from './FormShiftSelect';
import { UpcomingShiftsView } from './UpcomingShiftsView';
import { useShiftRequestForm } from './useShiftRequestForm';

export function ShiftSwapScreen() {
  return <UpcomingShiftsView>{formProps => <ShiftSwapForm {...formProps} />}</UpcomingShiftsView>;
}

function ShiftSwapForm({ shifts, initialShift }) {
  const { t } = useTranslation();
  const form = useShiftRequestForm({
    kind: 'swap',
    defaultValues: { payload: { shiftId: initialShift.id, colleagueId: null } },
  });

  return (
    <FormPage form={form} submitLabel={t('requests.send')}>
      <FormShiftSelect
        form={form}
        name="payload.shiftId"
        label={t('requests.shift')}
        shifts={shifts}
      />
      <FormMemberSelect
        form={form}
        name="payload.colleagueId"
        label={t('requests.swap.colleague')}
        hint={t('requests.swap.colleagueHint')}
      />
      <FormTextInput
        form={form}
        name="reason"
        label={t('requests.reason')}
        hint={t('requests.swap.reasonHint')}
        multiline
      />
      <TimeZoneNote />
    </FormPage>
  );
}
