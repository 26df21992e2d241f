import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnPadding } from '../hooks/useLayout';
import { colors } from '../theme/tokens';
import { Wordmark } from './Wordmark';

/** The bar of a screen that hides the navigator's header. `children` sit at its right end. */
export function TopBar({ children }) {
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useColumnPadding();

  return (
    <View style={[styles.bar, { paddingTop: top, paddingHorizontal }]}>
      <View style={styles.row}>
        <Wordmark />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
