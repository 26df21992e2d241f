import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../queries/members';
import { SearchDialog } from './SearchDialog';
import { SelectButton } from './SelectButton';

/** Chooses `team` (`{ id, name }`, or null for all). Renders nothing when there are no teams. */
export function TeamFilter({ team, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasTeams = useTeams({ search: '' }).data?.items.length > 0;

  if (!hasTeams) {
    return null;
  }
  return (
    <>
      <SelectButton
        label={t('common.team')}
        text={team?.name ?? t('common.allTeams')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <TeamDialog team={team} onChange={onChange} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

function TeamDialog({ team, onChange, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  return (
    <SearchDialog
      title={t('common.team')}
      query={useTeams({ search })}
      getItemProps={item => ({ title: item.name })}
      selectedId={team?.id}
      noneLabel={t('common.allTeams')}
      onSearch={setSearch}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}
