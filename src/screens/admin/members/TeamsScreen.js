import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { SearchInput } from '../../../components/SearchInput';
import { useTeams } from '../../../queries/members';
import { TeamSheet } from './TeamSheet';

const NEW_TEAM = { name: '', managerId: null };

export function TeamsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [editedTeam, setEditedTeam] = useState(null);

  return (
    <>
      <QueryList
        query={useTeams({ search })}
        header={<SearchInput onSearch={setSearch} />}
        footer={
          <ActionButton
            icon="plus"
            label={t('teams.add')}
            onPress={() => setEditedTeam(NEW_TEAM)}
          />
        }
        empty={
          search
            ? { icon: 'search', title: t('common.noMatches'), text: t('common.noMatchesHint') }
            : { icon: 'users', title: t('teams.empty'), text: t('teams.emptyHint') }
        }
        renderItem={({ item: team }) => (
          <ListItem
            title={team.name}
            description={team.managerName ?? t('members.noManager')}
            value={t('teams.memberCount', { count: team.memberCount })}
            onPress={() => setEditedTeam(team)}
          />
        )}
      />
      {editedTeam ? <TeamSheet team={editedTeam} onClose={() => setEditedTeam(null)} /> : null}
    </>
  );
}
