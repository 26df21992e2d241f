import { StyleSheet, View } from 'react-native';
import { SearchInput } from '../../../components/SearchInput';
import { TeamFilter } from '../../../components/TeamFilter';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { WeekStepper } from '../../../components/WeekStepper';
import { useColumnPadding } from '../../../hooks/useLayout';
import { useTeams } from '../../../queries/members';
import { colors, spacing } from '../../../theme/tokens';
import { useGridMargin } from '../../employee/schedule/useGridMargin';
import { WeekGridHeader } from '../../employee/schedule/WeekGrid';
import { RowLayout } from './RowLayout';

/** Stays above the scrolling rows, so that each column keeps its date in view. */
export function ScheduleToolbar({ week, date, team, onDateChange, onTeamChange, onSearch }) {
  const gridMargin = useGridMargin();
  const { paddingHorizontal } = useColumnPadding({ isWide: true });
  const hasTeams = useTeams({ search: '' }).data?.items.length > 0;

  return (
    <View style={[styles.toolbar, { paddingHorizontal }]}>
      <View style={styles.controls}>
        <View style={styles.control}>
          <WeekStepper date={date} onChange={onDateChange} />
        </View>
        <View style={[styles.control, styles.filters]}>
          <View style={styles.filter}>
            <SearchInput onSearch={onSearch} />
          </View>
          {hasTeams ? (
            <View style={styles.filter}>
              <TeamFilter team={team} onChange={onTeamChange} />
            </View>
          ) : null}
        </View>
      </View>
      <TimeZoneNote />
      <RowLayout style={{ marginHorizontal: gridMargin }}>
        <WeekGridHeader week={week} />
      </RowLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  control: { flexGrow: 1, flexBasis: 280 },
  filters: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filter: { flex: 1 },
});
