import { StyleSheet, Text } from 'react-native';
import { toneColors, typography } from '../theme/tokens';

/** `variant` is a key of `typography`, and `tone` a key of `toneColors`. */
export function AppText({ variant = 'body', tone, align, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        tone && { color: toneColors[tone].text },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
