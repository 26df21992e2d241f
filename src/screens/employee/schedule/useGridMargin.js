import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

const MIN_GRID_WIDTH = 7 * sizes.touchTarget + spacing.xs;

/**
 * Returns the grid's horizontal margin. It cancels the page's padding in a window where that padding
 * would make a day narrower than a touch target.
 */
export function useGridMargin() {
  const { width } = useWindowDimensions();
  return width - 2 * spacing.lg < MIN_GRID_WIDTH ? -spacing.lg : 0;
}
