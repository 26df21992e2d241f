import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';

/** `text` says what to do next, and `action` (`{ label, onPress }`) does it. */
export function EmptyView({ icon = 'inbox', title, text, action }) {
  return (
    <View style={styles.view}>
      <FeatherIcon name={icon} size={28} color={colors.outline} />
      <AppText variant="strong" align="center">
        {title}
      </AppText>
      {text ? (
        <AppText variant="detail" align="center">
          {text}
        </AppText>
      ) : null}
      {action ? <ActionButton {...action} variant="secondary" style={styles.action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  action: { marginTop: spacing.sm },
});
