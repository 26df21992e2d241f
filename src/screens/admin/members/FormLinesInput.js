import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { OutlinedInput } from '../../../components/form/OutlinedInput';

/** The field's value is an array of the lines that are not blank. */
export function FormLinesInput({ form, name, label, hint }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [text, setText] = useState(field.value.join('\n'));
  // The errors of single lines arrive as an array.
  const error = [fieldState.error].flat().find(Boolean);

  function changeText(newText) {
    setText(newText);
    field.onChange(newText.split('\n').filter(line => line.trim()));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <OutlinedInput
        multiline
        label={label}
        value={text}
        error={fieldState.invalid}
        onChangeText={changeText}
      />
    </FieldFrame>
  );
}
