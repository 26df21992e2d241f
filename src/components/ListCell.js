import { StyleSheet, View } from 'react-native';
import { Panel } from './Panel';

/** Wraps one row of a virtualized list, so that consecutive rows look like one ListSection. */
export function ListCell({ isFirst, isLast, children }) {
  return (
    <Panel style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <View style={isFirst && styles.clippedDivider}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  clippedDivider: { marginTop: -StyleSheet.hairlineWidth },
});
