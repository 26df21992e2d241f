import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TeamSelect } from '../TeamSelect';
import { FieldFrame } from './FieldFrame';

/** The field's value is a team id. `initialName` is the name that belongs to its default value. */
export function FormTeamSelect({ form, name, managerId, initialName, noneLabel }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [teamName, setTeamName] = useState(initialName);

  function selectTeam(team) {
    setTeamName(team?.name);
    field.onChange(team?.id ?? null);
  }

  return (
    <FieldFrame label={t('common.team')} error={fieldState.error}>
      <TeamSelect
        team={field.value && { id: field.value, name: teamName }}
        managerId={managerId}
        noneLabel={noneLabel}
        hasError={fieldState.invalid}
        onChange={selectTeam}
      />
    </FieldFrame>
  );
}
