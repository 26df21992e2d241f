import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListSection } from '../ListSection';
import { ModalSheet } from '../ModalSheet';
import { OptionItem } from '../OptionItem';
import { SelectButton } from '../SelectButton';
import { FieldFrame } from './FieldFrame';

/** Chooses from a short list in a bottom sheet. `options` holds `{ value, label, description? }`. */
export function FormSelect({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <SelectButton
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ModalSheet title={label} onClose={() => setIsOpen(false)}>
          <ListSection>
            {options.map(option => (
              <OptionItem
                key={option.value}
                title={option.label}
                description={option.description}
                isSelected={option.value === field.value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </ListSection>
        </ModalSheet>
      ) : null}
    </FieldFrame>
  );
}
