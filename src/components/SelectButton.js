import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, toneColors } from '../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';

/** Looks like an input, shows the current choice as `text`, and opens a picker. */
export function SelectButton({ label, text, icon = 'chevron-down', hasError, disabled, onPress }) {
  const { t } = useTranslation();
  const shownText = text ?? t('common.select');

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shownText}`}
      disabled={disabled}
      onPress={openPicker}
      style={({ pressed }) => [
        styles.button,
        hasError && styles.invalid,
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <AppText style={[styles.text, !text && styles.placeholder]}>{shownText}</AppText>
      <FeatherIcon name={icon} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: toneColors.danger.text },
  dimmed: { backgroundColor: colors.page },
  text: { flex: 1 },
  placeholder: { color: colors.textSubtle },
});
