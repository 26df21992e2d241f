import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

export function DialogHeader({ title, subtitle, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
      </View>
      <IconAction icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1, gap: 2 },
});
