import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

export function useIsWideWindow() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

/** Returns the padding that centres content in a column and keeps it above the home bar. */
export function useColumnPadding({ isWide = false } = {}) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnWidth = isWide ? sizes.wideColumn : sizes.column;

  return {
    paddingHorizontal: Math.max(spacing.lg, insets.left, insets.right, (width - columnWidth) / 2),
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg + insets.bottom,
  };
}
