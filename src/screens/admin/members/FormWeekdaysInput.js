import { listWeekdays } from '@hourwell/domain/weekdays';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { ListSection } from '../../../components/ListSection';
import { OptionItem } from '../../../components/OptionItem';
import { useViewer } from '../../../queries/viewer';

/** The field's value is a sorted array of weekday numbers, where 0 is Sunday. */
export function FormWeekdaysInput({ form, name, label, hint }) {
  const { t } = useTranslation();
  const { org } = useViewer();
  const { field, fieldState } = useController({ control: form.control, name });

  function toggleWeekday(weekday) {
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(value => value !== weekday)
        : [...field.value, weekday].sort(),
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <ListSection>
        {listWeekdays(org.weekStart).map(weekday => (
          <OptionItem
            key={weekday}
            role="checkbox"
            title={t(`weekdays.${weekday}`)}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ListSection>
    </FieldFrame>
  );
}
