import { formatDays, formatFullDate, formatHours } from '@hourwell/domain/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme/tokens';

const TONE_BY_ACTION = { created: 'success', updated: 'warning' };

function useFieldFormatter() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatPercentage = value => t('staffFiles.percentage', { value });
  const formatterByField = {
    role: role => t(`roles.${role}`),
    hireDate: formatFullDate,
    workingWeekdays: weekdays => weekdays.map(weekday => t(`weekdays.${weekday}`)).join(', '),
    hoursPerDay: formatHours,
    payType: payType => t(`staffFiles.payTypes.${payType}`),
    hourlyRate: formatMoney,
    annualSalary: formatMoney,
    taxRatePct: formatPercentage,
    disabilityRatePct: formatPercentage,
    balance: formatDays,
  };
  return (field, value = null) =>
    value === null ? '' : (formatterByField[field] ?? String)(value);
}

/** Returns a `{ label, text }` for each field that changes and for each opening balance. */
function useChangeLines({ action, fields, previousFields, balances }, columns) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();

  function describeChange(field, previousValue, value) {
    const [from, to] = [formatField(field, previousValue), formatField(field, value)];
    return from && from !== to ? t('staffFiles.change', { from, to }) : to;
  }

  const fieldLines = Object.entries(fields)
    .filter(([field]) => field !== 'fullName' || action !== 'created')
    .map(([field, value]) => ({
      label: t(`staffFiles.fields.${field}`),
      text: describeChange(field, previousFields[field], value),
    }));
  const balanceLines = balances.map(({ leaveTypeId, days, previousDays, isSkipped }) => ({
    label: columns.find(column => column.leaveTypeId === leaveTypeId).leaveTypeName,
    text: isSkipped
      ? t('staffFiles.skippedBalance', { days })
      : describeChange('balance', previousDays, days),
  }));
  return [...fieldLines, ...balanceLines];
}

export function PlannedRowItem({ row, columns }) {
  const { t } = useTranslation();
  const lines = useChangeLines(row, columns);
  const { fullName, email, action } = row;

  return (
    <>
      <ListItem
        title={fullName ?? t('staffFiles.row', { row: row.row })}
        right={
          <StatusLabel tone={TONE_BY_ACTION[action]} label={t(`staffFiles.actions.${action}`)} />
        }
      >
        <AppText variant="detail" numberOfLines={1}>
          {email}
        </AppText>
      </ListItem>
      {lines.length > 0 ? (
        <View style={styles.lines}>
          {lines.map(({ label, text }, index) => (
            <View key={index} style={styles.line}>
              <AppText variant="detail" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="detail" style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    marginTop: -spacing.xs,
  },
  line: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  text: { flex: 2, color: colors.text },
});
