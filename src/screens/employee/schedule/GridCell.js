import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { radii, sizes, spacing } from '../../../theme/tokens';

/** One box in a day's column. `label` is its accessible name. */
export function GridCell({ label, onPress, style, children }) {
  const box = <View style={[styles.box, style]}>{children}</View>;

  if (!onPress) {
    return (
      <View accessible={Boolean(label)} aria-label={label} style={styles.cell}>
        {box}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      {box}
    </Pressable>
  );
}

/** One line of a cell. Large text shrinks to the column's width instead of being cut off. */
export function GridCellText({ style, ...textProps }) {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // The gap between boxes is padding, so that it counts towards the touch target.
  cell: { flexGrow: 1, padding: 1 },
  box: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  pressed: { opacity: 0.5 },
  text: { letterSpacing: -0.3, fontVariant: ['proportional-nums'] },
});
