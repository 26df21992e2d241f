import { formatDateRange, formatFullDate } from '@hourwell/domain/format';
import { roundDays } from '@hourwell/domain/leave/balance';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { formatChange } from './balanceText';

function describeSource(t, entry) {
  if (entry.leaveRequestId) {
    return formatDateRange(entry.leaveStartDate, entry.leaveEndDate);
  }
  if (entry.kind === 'opening') {
    return t('leave.statement.openingSource', { openingDays: entry.openingDays });
  }
  return entry.kind === 'correction' ? t('leave.statement.correctionSource') : entry.reason;
}

/** One ledger entry. `hasTotal` is false for a leave type that needs no balance. */
export function StatementItem({ entry, hasTotal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, correctedKind, date, actorName, days, withheldDays, availableDays } = entry;
  const openRequest = () => navigation.navigate('LeaveRequest', { id: entry.leaveRequestId });

  return (
    <ListItem
      title={t(correctedKind ? `leave.corrections.${correctedKind}` : `leave.entryKinds.${kind}`)}
      description={describeSource(t, entry)}
      onPress={entry.leaveRequestId ? openRequest : undefined}
      // A chevron on some rows would break the column of figures.
      hasChevron={false}
      right={
        <View style={styles.figures}>
          <AppText variant="strong" tone={days === 0 ? 'neutral' : undefined}>
            {formatChange(days)}
          </AppText>
          {hasTotal ? (
            <AppText variant="caption">{t('leave.statement.total', { availableDays })}</AppText>
          ) : null}
        </View>
      }
    >
      {roundDays(withheldDays) > 0 ? (
        <StatusLabel tone="warning" label={t('leave.withheld', { withheldDays })} />
      ) : null}
      <AppText variant="caption">
        {[formatFullDate(date), actorName].filter(Boolean).join(' · ')}
      </AppText>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
});
