import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { colors, radii, spacing, toneColors, typography } from '../theme/tokens';
import { createIconRenderer } from './FeatherIcon';

const PROPS_BY_VARIANT = {
  primary: { mode: 'contained' },
  dark: { mode: 'contained', buttonColor: colors.text },
  secondary: { mode: 'outlined', textColor: colors.text, buttonColor: colors.surface },
  danger: { mode: 'outlined', textColor: toneColors.danger.text, buttonColor: colors.surface },
  link: { mode: 'text' },
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isLoading,
  disabled,
  style,
}) {
  return (
    <Button
      {...PROPS_BY_VARIANT[variant]}
      accessibilityLabel={label}
      icon={icon && createIconRenderer(icon)}
      loading={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={isLarge ? styles.largeContent : styles.content}
      labelStyle={[
        styles.label,
        isLarge && styles.largeLabel,
        !icon && !isLoading && styles.iconlessLabel,
      ]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.md, borderWidth: 1 },
  content: { minHeight: 46 },
  largeContent: { minHeight: 56 },
  label: { fontSize: typography.strong.fontSize, fontWeight: '600', flexShrink: 1 },
  // Paper truncates a label to one line, and its default margins would cut large text at 320 dp.
  iconlessLabel: { marginHorizontal: spacing.md },
  largeLabel: { fontSize: typography.heading.fontSize, lineHeight: typography.heading.lineHeight },
});
