import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { colors, spacing } from '../../../theme/tokens';
import { BalanceStatus } from '../../employee/balances/BalanceStatus';
import { describeBalance } from '../../employee/balances/balanceText';
import { useOpenStatement } from '../../employee/balances/useOpenStatement';

export function BalanceGridHeader({ leaveTypes }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.row, styles.header]}>
      <View style={styles.memberColumn}>
        <AppText variant="label" style={styles.columnTitle}>
          {t('leave.name')}
        </AppText>
      </View>
      {leaveTypes.map(({ id, name }) => (
        <View key={id} style={styles.typeColumn}>
          <AppText variant="label" align="right" style={styles.columnTitle}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function BalanceGridRow({ member: { fullName, jobTitle, balances } }) {
  return (
    <View style={styles.row}>
      <View style={styles.memberColumn}>
        <ListItem
          title={fullName}
          description={jobTitle}
          left={<InitialsAvatar name={fullName} />}
        />
      </View>
      {balances.map(balance => (
        <BalanceCell key={balance.leaveTypeId} balance={balance} />
      ))}
    </View>
  );
}

function BalanceCell({ balance }) {
  const { t } = useTranslation();
  const openStatement = useOpenStatement();
  const { requiresBalance, usedDays, pendingDays } = balance;
  const details = [
    requiresBalance && usedDays > 0 && t('leave.usedDays', balance),
    pendingDays > 0 && t('leave.pendingDays', balance),
  ].filter(Boolean);

  return (
    <TouchableRipple
      role="button"
      aria-label={`${t('leave.account', balance)}: ${describeBalance(t, balance)}`}
      onPress={() => openStatement(balance)}
      style={[styles.typeColumn, styles.cell]}
    >
      <View style={styles.cellContent}>
        <AppText variant={requiresBalance ? 'strong' : 'detail'} align="right">
          {describeBalance(t, balance)}
        </AppText>
        {details.length > 0 ? (
          <AppText variant="caption" align="right">
            {details.join(' · ')}
          </AppText>
        ) : null}
        <BalanceStatus balance={balance} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { paddingTop: spacing.sm, marginBottom: -spacing.xs },
  memberColumn: { flex: 1.5, minWidth: 220 },
  typeColumn: { flex: 1 },
  columnTitle: { paddingHorizontal: spacing.lg },
  cell: {
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  cellContent: {
    alignItems: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
