import { useContext } from 'react';
import { StyleSheet, TextInput as NativeTextInput, useWindowDimensions } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAdapters } from '../../stores/device';
import { colors, radii, sizes, spacing, typography } from '../../theme/tokens';
import { IsInSheetContext } from '../ModalSheet';

/** A text input. Inside a bottom sheet it keeps the sheet above the keyboard. */
export function OutlinedInput({ label, multiline, ...inputProps }) {
  const { SheetTextInput } = useAdapters();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  const { fontScale } = useWindowDimensions();
  // Paper needs a fixed height, which has to grow with the system's text size.
  const height = sizes.input + typography.body.lineHeight * Math.max(0, fontScale - 1);

  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      multiline={multiline}
      render={props => <Input {...props} />}
      placeholderTextColor={colors.textSubtle}
      style={[styles.input, !multiline && { height }]}
      contentStyle={multiline && styles.multiline}
      outlineStyle={styles.outline}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
  outline: { borderRadius: radii.md },
});
