import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../queries/members';
import { SearchDialog } from './SearchDialog';

/** A SearchDialog of teams. With `managerId`, it lists only the teams of that manager. */
export function TeamDialog({ managerId, ...dialogProps }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  return (
    <SearchDialog
      {...dialogProps}
      title={t('common.team')}
      query={useTeams({ managerId, search })}
      getItemProps={team => ({ title: team.name })}
      onSearch={setSearch}
    />
  );
}
