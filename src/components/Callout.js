import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors } from '../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';
import { TextLink } from './TextLink';

/** An inline message. `action` is `{ label, onPress }`. */
export function Callout({ title, text, icon = 'info', tone = 'neutral', action }) {
  const { fill, text: textColor } = toneColors[tone];

  return (
    <View role="alert" style={[styles.callout, { backgroundColor: fill }]}>
      <FeatherIcon name={icon} size={18} color={textColor} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText variant="detail" tone={tone}>
            {text}
          </AppText>
        ) : null}
      </View>
      {action ? <TextLink {...action} tone={tone} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  body: { flex: 1, gap: 2 },
});
