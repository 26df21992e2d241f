import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { colors, typography } from '../theme/tokens';

export function CountBadge({ count, size = 22 }) {
  if (!count) {
    return null;
  }
  return (
    <Badge size={size} maxFontSizeMultiplier={1.3} style={styles.badge}>
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: typography.caption.fontSize,
    fontWeight: '600',
  },
});
