import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { colors, sizes } from '../theme/tokens';
import { createIconRenderer } from './FeatherIcon';

export function IconAction({ icon, label, onPress, disabled, color = colors.text }) {
  return (
    <IconButton
      icon={createIconRenderer(icon)}
      iconColor={color}
      size={22}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    margin: 0,
  },
});
