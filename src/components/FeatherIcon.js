import { Feather } from '@react-native-vector-icons/feather/static';
import { colors } from '../theme/tokens';

export function FeatherIcon({ name, size = 20, color = colors.textMuted }) {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}

/** Returns the render function that Paper's `icon` props take. */
export function createIconRenderer(name) {
  return ({ size, color }) => <FeatherIcon name={name} size={size} color={color} />;
}
