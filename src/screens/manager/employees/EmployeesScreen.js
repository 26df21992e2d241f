import { sumBy } from '@hourwell/domain/collections';
import { MEMBER_STATUSES } from '@hourwell/domain/members/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { FilterTabs } from '../../../components/FilterTabs';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { StaffFilters } from '../../../components/StaffFilters';
import { useMembers } from '../../../queries/members';
import { useHasPermission } from '../../../queries/viewer';
import { MemberStatusLabel } from './MemberStatusLabel';

const STATUS_FILTERS = ['all', 'active', 'invited', 'inactive'];

function countMembers({ countByStatus }, statusFilter) {
  return statusFilter === 'all'
    ? sumBy(MEMBER_STATUSES, status => countByStatus[status])
    : countByStatus[statusFilter];
}

export function EmployeesScreen({ navigation }) {
  const { t } = useTranslation();
  const canManageOrg = useHasPermission('org.manage');
  const [statusFilter, setStatusFilter] = useState('all');
  const [team, setTeam] = useState(null);
  const [search, setSearch] = useState('');

  const status = statusFilter === 'all' ? undefined : statusFilter;
  const membersQuery = useMembers({ status, search, teamId: team?.id });
  const statusOptions = STATUS_FILTERS.map(value => ({
    value,
    label: t(`members.statuses.${value}`),
    count: membersQuery.data && countMembers(membersQuery.data, value),
  }));

  return (
    <QueryList
      query={membersQuery}
      header={
        <>
          {canManageOrg ? <AdminLinks /> : null}
          <StaffFilters team={team} onTeamChange={setTeam} onSearch={setSearch} />
          <FilterTabs options={statusOptions} value={statusFilter} onChange={setStatusFilter} />
        </>
      }
      footer={
        canManageOrg ? (
          <ActionButton
            icon="plus"
            label={t('screens.InviteMember')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        ) : null
      }
      empty={{ icon: 'users', title: t('members.empty'), text: t('members.emptyHint') }}
      renderItem={({ item: member }) => (
        <ListItem
          title={member.fullName}
          description={[member.jobTitle, member.teamName].filter(Boolean).join(' · ')}
          left={<InitialsAvatar name={member.fullName} />}
          onPress={() => navigation.navigate('Employee', { id: member.id })}
        >
          <MemberStatusLabel status={member.status} />
        </ListItem>
      )}
    />
  );
}

function AdminLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <ActionButton
        variant="secondary"
        label={t('screens.Teams')}
        onPress={() => navigation.navigate('Teams')}
      />
      <ActionButton
        variant="secondary"
        label={t('members.import')}
        onPress={() => navigation.navigate('ImportStaff')}
      />
    </ButtonRow>
  );
}
