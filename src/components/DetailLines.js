import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';

const LABEL_WIDTH = 64;

/** Aligned `{ label, text }` lines for the body of a ListItem. */
export function DetailLines({ lines }) {
  const { fontScale } = useWindowDimensions();

  return lines.map(({ label, text }) => (
    <View key={label} style={styles.line}>
      <AppText variant="detail" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {label}
      </AppText>
      <AppText variant="detail" style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1, color: colors.text },
});
