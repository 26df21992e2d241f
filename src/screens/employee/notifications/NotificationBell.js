import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../../components/CountBadge';
import { IconAction } from '../../../components/IconAction';
import { useUnreadNotificationCount } from '../../../queries/notifications';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();

  return (
    <View>
      <IconAction
        icon="bell"
        label={count > 0 ? t('home.bellUnread', { count }) : t('home.bell')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
});
