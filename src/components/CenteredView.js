import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/tokens';

export function CenteredView({ children }) {
  return <View style={styles.view}>{children}</View>;
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
