import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { parseNumberInput } from '../../utils/numberInput';
import { FormTextInput } from './FormTextInput';

// The decimal keypad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** The field's value is a number, null when empty, or NaN when the text is no number. */
export function FormNumberInput({ form, name, isSigned, ...inputProps }) {
  const { field } = useController({ control: form.control, name });
  const [typedText, setTypedText] = useState('');
  const isTypedValue = Object.is(parseNumberInput(typedText), field.value);

  function changeText(text) {
    setTypedText(text);
    field.onChange(parseNumberInput(text));
  }

  return (
    <FormTextInput
      form={form}
      name={name}
      value={isTypedValue ? typedText : String(field.value ?? '')}
      onChangeText={changeText}
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      {...inputProps}
    />
  );
}
