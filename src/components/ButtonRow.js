import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Lays buttons side by side, and wraps them when their labels need the width. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: 120 },
});
