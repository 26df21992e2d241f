import { useController } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { OutlinedInput } from './OutlinedInput';

export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

export function FormTextInput({ form, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <OutlinedInput
        ref={field.ref}
        label={label}
        value={field.value}
        error={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
