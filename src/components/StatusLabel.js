import { StyleSheet, View } from 'react-native';
import { toneColors } from '../theme/tokens';
import { AppText } from './AppText';

export function StatusLabel({ label, tone = 'neutral' }) {
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: toneColors[tone].dot }]} />
      <AppText variant="detail" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1, fontWeight: '500' },
});
