import { useState } from 'react';
import { useController } from 'react-hook-form';
import { MemberDialog } from '../MemberDialog';
import { SelectButton } from '../SelectButton';
import { FieldFrame } from './FieldFrame';

/** The field's value is a member id. `initialName` is the name that belongs to its default value. */
export function FormMemberSelect({ form, name, label, hint, group, initialName, noneLabel }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [selectedName, setSelectedName] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  function selectMember(member) {
    setSelectedName(member?.fullName);
    field.onChange(member?.id ?? null);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <SelectButton
        label={label}
        text={field.value ? (selectedName ?? initialName) : noneLabel}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <MemberDialog
          title={label}
          group={group}
          selectedId={field.value}
          noneLabel={noneLabel}
          onSelect={selectMember}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
}
