import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { colors } from '../theme/tokens';

function getInitials(name) {
  const initials = name.split(/\s+/).map(word => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials.join('')).toUpperCase();
}

export function InitialsAvatar({ name, size = 36 }) {
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors.textMuted}
      maxFontSizeMultiplier={1}
      style={styles.avatar}
      labelStyle={[styles.label, { fontSize: size * 0.36 }]}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colors.fill },
  label: { fontWeight: '600' },
});
