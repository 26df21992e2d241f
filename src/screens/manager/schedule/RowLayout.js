import { StyleSheet, View } from 'react-native';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/tokens';

/** Puts `heading` above the day columns on a phone, and in a column of its own in a wide window. */
export function RowLayout({ heading, style, children }) {
  const isWide = useIsWideWindow();

  return (
    <View style={[style, isWide && styles.wideRow]}>
      <View style={isWide && styles.wideHeading}>{heading}</View>
      <View style={isWide && styles.wideDays}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  wideHeading: { width: '20%' },
  wideDays: { flex: 1 },
});
