import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { SectionHeader } from './SectionHeader';

/** A titled group of ListItems. `action` is `{ label, onPress }`; `note` is shown underneath. */
export function ListSection({ title, action, note, children }) {
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} action={action} /> : null}
      <Panel>
        <View style={styles.items}>{children}</View>
      </Panel>
      {note ? (
        <AppText variant="caption" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  // Every ListItem draws a divider above itself; this margin clips the first one.
  items: { marginTop: -StyleSheet.hairlineWidth },
  note: { paddingHorizontal: spacing.xs },
});
