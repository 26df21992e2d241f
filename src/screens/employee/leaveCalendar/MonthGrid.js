import { groupBy } from '@hourwell/domain/collections';
import { formatDate } from '@hourwell/domain/format';
import { getWeekRange, listDates } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/Panel';
import { StatusLabel } from '../../../components/StatusLabel';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { useViewer } from '../../../queries/viewer';
import { spacing } from '../../../theme/tokens';
import { ABSENCE_TONES } from './AbsenceItem';
import { DayCell, HOLIDAY_TONE } from './DayCell';

/** Returns the seven dates of each week that has a date in `month`. */
function listWeeks(month, weekStart) {
  const dates = listDates({
    from: getWeekRange(month.from, weekStart).from,
    to: getWeekRange(month.to, weekStart).to,
  });
  return [...groupBy(dates, date => getWeekRange(date, weekStart).from).values()];
}

export function MonthGrid({ month, days, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const { org, today } = useViewer();
  const isWide = useIsWideWindow();
  const weeks = listWeeks(month, org.weekStart);

  return (
    <Panel style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <View key={date} style={styles.column}>
            <AppText variant="caption" style={isWide ? styles.wideWeekday : styles.weekday}>
              {formatDate(date, 'EEE')}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(date => (
            <View key={date} style={styles.column}>
              {month.from <= date && date <= month.to ? (
                <DayCell
                  date={date}
                  day={days?.find(day => day.date === date)}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              ) : null}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.legend}>
        {Object.entries(ABSENCE_TONES).map(([state, tone]) => (
          <StatusLabel key={state} tone={tone} label={t(`leaveCalendar.states.${state}`)} />
        ))}
        <StatusLabel tone={HOLIDAY_TONE} label={t('leaveCalendar.holiday')} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { paddingVertical: spacing.sm, textAlign: 'center' },
  wideWeekday: { padding: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    padding: spacing.sm,
  },
});
