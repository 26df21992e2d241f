import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }) {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="detail" tone="danger" role="alert">
          {error.message}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
