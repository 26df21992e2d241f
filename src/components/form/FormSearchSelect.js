import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SearchDialog } from '../SearchDialog';
import { SelectButton } from '../SelectButton';
import { FieldFrame } from './FieldFrame';

/** Chooses from a long list with search. `options` holds `{ value, label, description? }`. */
export function FormSearchSelect({ form, name, label, hint, options, noneLabel }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <SelectButton
        label={label}
        text={options.find(option => option.value === field.value)?.label ?? noneLabel}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionDialog
          title={label}
          options={options}
          selectedId={field.value}
          noneLabel={noneLabel}
          onSelect={option => field.onChange(option?.value ?? null)}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FieldFrame>
  );
}

function OptionDialog({ options, ...dialogProps }) {
  const [search, setSearch] = useState('');
  const items = options
    .filter(({ label, description = '' }) =>
      `${label} ${description}`.toLowerCase().includes(search.toLowerCase()),
    )
    .map(option => ({ ...option, id: option.value }));

  return (
    <SearchDialog
      {...dialogProps}
      query={{ data: { items } }}
      getItemProps={({ label, description }) => ({ title: label, description })}
      onSearch={setSearch}
    />
  );
}
