import { sumBy } from '@hourwell/domain/collections';
import { MINUTE_MS, getWeekRange } from '@hourwell/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '../../../components/AppText';
import { FeatherIcon } from '../../../components/FeatherIcon';
import { useDayFormat } from '../../../hooks/useDayFormat';
import { useTimesheet } from '../../../queries/timesheets';
import { useViewer } from '../../../queries/viewer';
import { useNow } from '../../../stores/device';
import { colors, sizes, spacing } from '../../../theme/tokens';

/** Home's row with today's shift, and this week's hours against the scheduled hours. */
export function WeekProgress() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, org, today } = useViewer();
  const { data: timesheet, isLoading } = useTimesheet(
    member.id,
    getWeekRange(today, org.weekStart),
  );
  const progress = timesheet?.scheduledHours ? timesheet.totalHours / timesheet.scheduledHours : 0;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Timesheet')}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CircularProgress
        size={sizes.touchTarget}
        width={5}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.accent}
        backgroundColor={colors.fill}
      />
      <View style={styles.body}>
        {timesheet ? (
          <WeekSummary timesheet={timesheet} />
        ) : (
          <>
            <AppText variant="strong">{t('timesheets.progress.title')}</AppText>
            <AppText variant="detail">
              {t(isLoading ? 'timesheets.progress.loading' : 'timesheets.progress.unavailable')}
            </AppText>
          </>
        )}
      </View>
      <FeatherIcon name="chevron-right" size={18} color={colors.outline} />
    </Pressable>
  );
}

/** Returns today's shifts, and last night's until it ends. */
function listCurrentShifts(dailyTotals, today, now) {
  return dailyTotals
    .filter(day => day.date <= today)
    .flatMap(day => day.shifts.filter(shift => day.date === today || new Date(shift.end) > now));
}

function WeekSummary({ timesheet: { dailyTotals, totalHours, scheduledHours, unreviewedHours } }) {
  const { t } = useTranslation();
  const { today } = useViewer();
  const now = useNow(MINUTE_MS);
  const { formatLeave, formatShifts } = useDayFormat();

  function getTodayText() {
    const { leave } = dailyTotals.find(day => day.date === today);
    const shifts = listCurrentShifts(dailyTotals, today, now);
    const isAwayAllDay = sumBy(leave, leaveDate => leaveDate.days) >= 1;
    const plan = isAwayAllDay || shifts.length === 0 ? formatLeave(leave) : formatShifts(shifts);
    if (plan) {
      return t('timesheets.progress.today', { plan });
    }
    return t(
      scheduledHours > 0 ? 'timesheets.progress.noShiftToday' : 'timesheets.progress.noShifts',
    );
  }

  return (
    <>
      <AppText variant="strong">{getTodayText()}</AppText>
      <AppText variant="detail">
        {scheduledHours > 0
          ? t('timesheets.progress.hoursOfScheduled', { totalHours, scheduledHours })
          : t('timesheets.progress.hours', { totalHours })}
      </AppText>
      {unreviewedHours > 0 ? (
        <AppText variant="detail" tone="info">
          {t('timesheets.unreviewedHours', { hours: unreviewedHours })}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  pressed: { opacity: 0.5 },
});
