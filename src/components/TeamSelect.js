import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectButton } from './SelectButton';
import { TeamDialog } from './TeamDialog';

/** Shows `team` (`{ id, name }`, or null for `noneLabel`) and opens a TeamDialog to change it. */
export function TeamSelect({ team, managerId, noneLabel, hasError, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectButton
        label={t('common.team')}
        text={team?.name ?? noneLabel}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <TeamDialog
          managerId={managerId}
          selectedId={team?.id}
          noneLabel={noneLabel}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
