import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';

/** Segments that scroll when they do not fit. `options` holds `{ value, label, count? }`. */
export function FilterTabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <AppText variant="label" tone={isSelected ? 'accent' : 'neutral'}>
                {option.label}
                {option.count === undefined ? null : (
                  <AppText variant="detail">{` ${option.count}`}</AppText>
                )}
              </AppText>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.md, backgroundColor: colors.fill, overflow: 'hidden' },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.surface },
  pressed: { opacity: 0.6 },
});
