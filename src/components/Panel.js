import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';

/** A white surface with a hairline border. */
export function Panel({ children, isPadded, style }) {
  return <View style={[styles.panel, isPadded && styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
