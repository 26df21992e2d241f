import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterTabs } from '../../../components/FilterTabs';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { Page } from '../../../components/Page';
import { QueryList } from '../../../components/QueryList';
import { QueryView } from '../../../components/QueryView';
import { StaffFilters } from '../../../components/StaffFilters';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { useLeaveTypes, useTeamBalances } from '../../../queries/leave';
import { spacing } from '../../../theme/tokens';
import { BalanceListItem } from '../../employee/balances/BalanceListItem';
import { NoLeaveTypesView } from '../../employee/balances/NoLeaveTypesView';
import { BalanceGridHeader, BalanceGridRow } from './BalanceGrid';

const PARAMS_BY_VIEW = {
  name: { sort: 'name' },
  highest: { sort: 'highest' },
  lowest: { sort: 'lowest' },
  atCap: { atCap: true },
};

export function TeamBalancesScreen() {
  const typesQuery = useLeaveTypes();

  if (typesQuery.data?.items.length > 0) {
    return <TeamBalanceList leaveTypes={typesQuery.data.items} />;
  }
  return (
    <Page>
      <QueryView query={typesQuery}>{() => <NoLeaveTypesView />}</QueryView>
    </Page>
  );
}

function TeamBalanceList({ leaveTypes }) {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const [filters, setFilters] = useState({ search: '', team: null, view: 'name' });
  const { search, team, view } = filters;
  const leaveTypeId = (leaveTypes.find(({ id }) => id === filters.leaveTypeId) ?? leaveTypes[0]).id;
  const query = useTeamBalances({ leaveTypeId, search, teamId: team?.id, ...PARAMS_BY_VIEW[view] });

  return (
    <QueryList
      query={query}
      isWide={isWide}
      getKey={member => member.memberId}
      header={
        <>
          <BalanceFilters
            leaveTypes={leaveTypes}
            filters={{ ...filters, leaveTypeId }}
            onChange={change => setFilters(current => ({ ...current, ...change }))}
          />
          {isWide ? <BalanceGridHeader leaveTypes={leaveTypes} /> : null}
        </>
      }
      empty={{
        icon: 'search',
        title: t(view === 'atCap' && !search ? 'leave.team.nobodyAtCap' : 'common.noMatches'),
        text: t('leave.team.emptyHint'),
      }}
      renderItem={({ item }) =>
        isWide ? (
          <BalanceGridRow member={item} />
        ) : (
          <MemberBalanceItem member={item} leaveTypeId={leaveTypeId} />
        )
      }
    />
  );
}

function BalanceFilters({ leaveTypes, filters, onChange }) {
  const { t } = useTranslation();
  const views = Object.keys(PARAMS_BY_VIEW);

  return (
    <>
      <StaffFilters
        team={filters.team}
        onTeamChange={team => onChange({ team })}
        onSearch={search => onChange({ search })}
      />
      <View style={styles.tabRow}>
        <View style={styles.tabs}>
          <FilterTabs
            options={leaveTypes.map(({ id, name }) => ({ value: id, label: name }))}
            value={filters.leaveTypeId}
            onChange={leaveTypeId => onChange({ leaveTypeId })}
          />
        </View>
        <View style={styles.tabs}>
          <FilterTabs
            options={views.map(value => ({ value, label: t(`leave.team.views.${value}`) }))}
            value={filters.view}
            onChange={view => onChange({ view })}
          />
        </View>
      </View>
    </>
  );
}

function MemberBalanceItem({ member: { fullName, balances }, leaveTypeId }) {
  const balance = balances.find(item => item.leaveTypeId === leaveTypeId);

  // A type that was just added is missing until the list has refetched.
  return balance ? (
    <BalanceListItem
      balance={balance}
      title={fullName}
      left={<InitialsAvatar name={fullName} />}
      hasChevron={false}
    />
  ) : null;
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tabs: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
