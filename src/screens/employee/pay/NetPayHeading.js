import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import { PeriodStateLabel } from '../../admin/payroll/PeriodStateLabel';

export function NetPayHeading({ label, net, state }) {
  const { formatMoney } = useFormat();

  return (
    <View accessible>
      <View style={styles.labels}>
        <AppText variant="detail" style={styles.label}>
          {label}
        </AppText>
        <PeriodStateLabel state={state} />
      </View>
      <AppText variant="title">{formatMoney(net)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  label: { flex: 1 },
});
