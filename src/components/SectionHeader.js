import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

/** `action` is `{ label, onPress }`. */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action ? <TextLink {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
