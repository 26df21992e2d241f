import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';
import { AppText } from './AppText';

/** A text action whose touch target extends above and below its line without taking up space. */
export function TextLink({ label, accessibilityLabel, onPress, tone = 'accent' }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -13,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
