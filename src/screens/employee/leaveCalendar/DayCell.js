import { formatDate } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { colors, radii, spacing, toneColors } from '../../../theme/tokens';
import { ABSENCE_TONES } from './AbsenceItem';

export const HOLIDAY_TONE = 'neutral';

/** Returns `{ tone, text, count }` for the holiday and each non-zero count of `day`. */
function listMarkers(t, { approvedCount, pendingCount, holidayName }) {
  const absenceMarkers = Object.entries({ approved: approvedCount, pending: pendingCount })
    .filter(([, count]) => count > 0)
    .map(([state, count]) => ({
      tone: ABSENCE_TONES[state],
      text: t(`leaveCalendar.counts.${state}`, { count }),
      count,
    }));
  return holidayName
    ? [{ tone: HOLIDAY_TONE, text: holidayName }, ...absenceMarkers]
    : absenceMarkers;
}

/** `day` is undefined while the month loads. */
export function DayCell({ date, day, isToday, isSelected, onPress }) {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const markers = day ? listMarkers(t, day) : [];

  return (
    <Pressable
      role="button"
      aria-label={[formatDate(date), ...markers.map(marker => marker.text)].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        isWide && styles.wideCell,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <AppText tone={isToday ? 'accent' : undefined} style={isToday && styles.today}>
        {formatDate(date, 'd')}
      </AppText>
      <View style={isWide ? styles.wideMarkers : styles.markers}>
        {markers.map(({ tone, text, count }) => (
          <View key={tone} style={[styles.marker, isWide && styles.wideMarker]}>
            <View style={[styles.dot, { backgroundColor: toneColors[tone].dot }]} />
            <AppText variant="caption" tone={tone} numberOfLines={1} style={styles.markerText}>
              {isWide ? text : count}
            </AppText>
          </View>
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  wideCell: { minHeight: 72, alignItems: 'stretch', paddingHorizontal: spacing.sm },
  pressed: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  today: { fontWeight: '700' },
  markers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 3 },
  wideMarkers: { gap: 2 },
  marker: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
  wideMarker: { gap: spacing.xs },
  markerText: { flexShrink: 1, fontWeight: '500' },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
