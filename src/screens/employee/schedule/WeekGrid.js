import { formatDate } from '@hourwell/domain/format';
import { listDates } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FeatherIcon } from '../../../components/FeatherIcon';
import { useViewer } from '../../../queries/viewer';
import { colors, spacing } from '../../../theme/tokens';
import { GridCell, GridCellText } from './GridCell';
import { LeaveCell } from './LeaveCell';
import { ShiftCell } from './ShiftCell';

function DayColumns({ week, renderDay }) {
  return (
    <View style={styles.columns}>
      {listDates(week).map(date => (
        <View key={date} style={styles.column}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
}

export function WeekGridHeader({ week }) {
  return <DayColumns week={week} renderDay={date => <DayHeading date={date} />} />;
}

function DayHeading({ date }) {
  const isToday = date === useViewer().today;
  const tone = isToday ? 'accent' : undefined;

  return (
    <View accessible style={[styles.heading, isToday && styles.todayHeading]}>
      <GridCellText tone={tone}>{formatDate(date, 'EEE')}</GridCellText>
      <AppText variant="strong" tone={tone}>
        {formatDate(date, 'd')}
      </AppText>
    </View>
  );
}

/** One member's seven days. The handlers `onShiftPress`, `onLeavePress` and `onAdd` are optional. */
export function WeekGridRow({ week, ...dayProps }) {
  return <DayColumns week={week} renderDay={date => <DayCells date={date} {...dayProps} />} />;
}

function DayCells({ date, memberWeek, onShiftPress, onLeavePress, onAdd }) {
  const { fullName } = memberWeek;
  const shifts = memberWeek.shifts.filter(shift => shift.date === date);
  const leaveDates = memberWeek.leaveDates.filter(leave => leave.date === date);

  if (shifts.length === 0 && leaveDates.length === 0) {
    return <EmptyCell date={date} fullName={fullName} onAdd={onAdd} />;
  }
  return (
    <>
      {shifts.map(shift => (
        <ShiftCell
          key={shift.id}
          shift={shift}
          fullName={fullName}
          onPress={onShiftPress && (() => onShiftPress(shift))}
        />
      ))}
      {leaveDates.map(leave => (
        <LeaveCell
          key={leave.leaveRequestId}
          leave={leave}
          fullName={fullName}
          onPress={onLeavePress}
        />
      ))}
    </>
  );
}

function EmptyCell({ date, fullName, onAdd }) {
  const { t } = useTranslation();

  if (!onAdd) {
    return <GridCell style={styles.emptyCell} />;
  }
  return (
    <GridCell
      label={t('schedule.addShiftOn', { fullName, date })}
      onPress={() => onAdd(date)}
      style={styles.emptyCell}
    >
      <FeatherIcon name="plus" size={16} color={colors.textSubtle} />
    </GridCell>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingHorizontal: 1 },
  column: { flex: 1 },
  heading: {
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  todayHeading: { borderColor: colors.accent },
  emptyCell: { backgroundColor: colors.page },
});
