import { FormSelect } from '../../../components/form/FormSelect';
import { useShiftFormatter } from './useShiftFormatter';

/** The field's value is the id of one of `shifts`. With `noneLabel`, a first option selects null. */
export function FormShiftSelect({ shifts, noneLabel, ...selectProps }) {
  const formatShift = useShiftFormatter();
  const options = shifts.map(shift => ({
    value: shift.id,
    label: formatShift(shift),
    description: shift.label,
  }));

  return (
    <FormSelect
      {...selectProps}
      options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
    />
  );
}
