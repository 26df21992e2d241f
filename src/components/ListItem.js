import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, spacing, toneColors } from '../theme/tokens';
import { AppText } from './AppText';
import { FeatherIcon } from './FeatherIcon';

/**
 * One row of a list. `value` is text at the right end, `left` and `right` are elements, and
 * `children` go under the description. Other props reach the touchable.
 */
export function ListItem({
  title,
  description,
  value,
  icon,
  left,
  right,
  tone,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...touchableProps
}) {
  const content = (
    <View style={styles.row}>
      {icon ? <FeatherIcon name={icon} color={tone && toneColors[tone].text} /> : left}
      <View style={styles.body}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {description ? <AppText variant="detail">{description}</AppText> : null}
        {children}
      </View>
      {value === undefined ? null : <AppText style={styles.value}>{value}</AppText>}
      {right}
      {hasChevron ? <FeatherIcon name="chevron-right" size={18} color={colors.outline} /> : null}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...touchableProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  body: { flex: 1, gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right', color: colors.textMuted },
});
