import { getPermissionScope } from '@hourwell/domain/permissions';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useViewer } from '../queries/viewer';
import { spacing } from '../theme/tokens';
import { SearchInput } from './SearchInput';
import { TeamFilter } from './TeamFilter';

const MIN_SEARCH_WIDTH = 180;
const MIN_TEAM_WIDTH = 130;

/** The search of a list of members, and its team filter for those who see the whole organization. */
export function StaffFilters({ team, onTeamChange, onSearch }) {
  const { fontScale } = useWindowDimensions();
  const canReadAll = getPermissionScope(useViewer().member, 'records.read') === 'all';
  const getCellStyle = minWidth => [styles.cell, { flexBasis: minWidth * fontScale }];

  return (
    <View style={styles.row}>
      <View style={getCellStyle(MIN_SEARCH_WIDTH)}>
        <SearchInput onSearch={onSearch} />
      </View>
      {canReadAll ? (
        <TeamFilter team={team} onChange={onTeamChange} style={getCellStyle(MIN_TEAM_WIDTH)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
