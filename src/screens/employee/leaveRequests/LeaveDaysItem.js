import { formatDate, formatDays } from '@hourwell/domain/format';
import { HALF_DAY } from '@hourwell/domain/leaveRequests/chargedDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FeatherIcon } from '../../../components/FeatherIcon';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { colors, spacing } from '../../../theme/tokens';

/** The days of a request or of its preview. The row opens into the dates behind the figure. */
export function LeaveDaysItem({ request: { days, dates, halfDayPart }, ...listItemProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const icon = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <>
      <ListItem
        {...listItemProps}
        value={formatDays(days)}
        right={<FeatherIcon name={icon} size={18} color={colors.outline} />}
        hasChevron={false}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && dates ? (
        <View style={styles.dates}>
          {dates.map(item => (
            <DateRow key={item.date} item={item} halfDayPart={halfDayPart} />
          ))}
        </View>
      ) : null}
    </>
  );
}

function DateRow({ item: { date, days, status, holidayName }, halfDayPart }) {
  const { t } = useTranslation();
  const labelKey = days === HALF_DAY ? halfDayPart : status;

  return (
    <View accessible style={styles.row}>
      <AppText variant="detail" style={styles.date}>
        {formatDate(date)}
      </AppText>
      <View style={styles.status}>
        <StatusLabel
          tone={status === 'counted' ? 'accent' : 'neutral'}
          label={t(`leaveRequests.dateStatuses.${labelKey}`, { holidayName })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 1 },
  status: { flex: 2 },
});
