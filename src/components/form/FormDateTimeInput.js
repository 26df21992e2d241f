import { formatDate, formatFullDate, formatTimeOfDay } from '@hourwell/domain/format';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useViewer } from '../../queries/viewer';
import { useAdapters } from '../../stores/device';
import { SelectButton } from '../SelectButton';
import { FieldFrame } from './FieldFrame';

/** The field's value is YYYY-MM-DD when `mode` is 'date', and HH:mm when it is 'time'. */
export function FormDateTimeInput({ form, name, label, hint, mode = 'date', onChange }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { DateTimeDialog, device } = useAdapters();
  const { today } = useViewer();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function formatValue(value) {
    if (!isDate) {
      return formatTimeOfDay(value, device.uses24HourClock);
    }
    const isCurrentYear = value.slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatDate(value) : formatFullDate(value);
  }

  function selectValue(value) {
    setIsOpen(false);
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <SelectButton
        label={label}
        text={field.value ? formatValue(field.value) : undefined}
        icon={isDate ? 'calendar' : 'clock'}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <DateTimeDialog
          mode={mode}
          label={label}
          value={field.value ?? (isDate ? today : '09:00')}
          onChange={selectValue}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
}
