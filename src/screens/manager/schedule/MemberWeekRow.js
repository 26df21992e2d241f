import { formatHours } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { FeatherIcon } from '../../../components/FeatherIcon';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { WeekGridRow } from '../../employee/schedule/WeekGrid';
import { RowLayout } from './RowLayout';

export function MemberWeekRow({ week, memberWeek, onOpen, onAdd, onShiftPress }) {
  return (
    <RowLayout
      style={styles.row}
      heading={<MemberHeading memberWeek={memberWeek} onPress={onOpen} />}
    >
      <WeekGridRow
        week={week}
        memberWeek={memberWeek}
        onShiftPress={onShiftPress}
        onLeavePress={onOpen}
        onAdd={memberWeek.isEditable ? onAdd : undefined}
      />
    </RowLayout>
  );
}

function MemberHeading({ memberWeek: { fullName, scheduledHours }, onPress }) {
  const { t } = useTranslation();

  return (
    <TouchableRipple
      role="button"
      aria-label={t('schedule.memberWeek', { fullName, hours: scheduledHours })}
      onPress={() => onPress()}
    >
      <View style={styles.heading}>
        <AppText variant="strong" style={styles.name}>
          {fullName}
        </AppText>
        <AppText variant="detail">{formatHours(scheduledHours)}</AppText>
        <FeatherIcon name="chevron-right" size={16} color={colors.outline} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingBottom: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  name: { flex: 1 },
});
