import { useController } from 'react-hook-form';
import { ListSection } from '../ListSection';
import { SwitchItem } from '../SwitchItem';

export function FormSwitch({ form, name, label, hint, disabled }) {
  const { field } = useController({ control: form.control, name });

  return (
    <ListSection>
      <SwitchItem
        title={label}
        description={hint}
        isOn={field.value}
        disabled={disabled}
        onChange={field.onChange}
      />
    </ListSection>
  );
}
