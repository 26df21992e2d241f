import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

/** The large title at the top of a screen's body. `children` show a record's status. */
export function PageHeading({ title, subtitle, children }) {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.xs },
});
