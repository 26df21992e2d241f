import { useContext } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAdapters } from '../../stores/device';
import { colors, radii, spacing, typography } from '../../theme/tokens';
import { IsInSheetContext } from '../ModalSheet';

/** A text input. Inside a bottom sheet it keeps the sheet above the keyboard. */
export function OutlinedInput({ label, multiline, ...inputProps }) {
  const { SheetTextInput } = useAdapters();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;

  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      multiline={multiline}
      render={props => <Input {...props} />}
      placeholderTextColor={colors.textSubtle}
      style={[styles.input, !multiline && styles.singleLine]}
      contentStyle={multiline && styles.multiline}
      outlineStyle={styles.outline}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  singleLine: { height: 48 },
  multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
  outline: { borderRadius: radii.md },
});
