import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListItem } from './ListItem';

/** A ListItem that is one large switch. */
export function SwitchItem({ isOn, onChange, disabled, ...listItemProps }) {
  return (
    <ListItem
      {...listItemProps}
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      right={
        <View aria-hidden style={styles.switch}>
          <Switch value={isOn} disabled={disabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
