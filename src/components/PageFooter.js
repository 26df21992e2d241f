import { StyleSheet, View } from 'react-native';
import { useColumnPadding } from '../hooks/useLayout';
import { colors, spacing } from '../theme/tokens';

export function PageFooter({ children, onLayout }) {
  const columnPadding = useColumnPadding();

  return (
    <View style={[columnPadding, styles.footer]} onLayout={onLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
});
