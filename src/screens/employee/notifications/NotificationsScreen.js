import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { QueryList } from '../../../components/QueryList';
import { useOpenLink } from '../../../hooks/useOpenLink';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../../queries/notifications';
import { showErrorToast } from '../../../utils/toast';
import { NotificationItem } from './NotificationItem';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  function openNotification({ id, link }) {
    markRead.mutate({ id });
    openLink(link);
  }

  return (
    <QueryList
      query={notificationsQuery}
      empty={{ icon: 'bell', title: t('notifications.empty'), text: t('notifications.emptyHint') }}
      renderItem={({ item }) => (
        <NotificationItem notification={item} onPress={() => openNotification(item)} />
      )}
      footer={
        unreadCount > 0 ? (
          <ActionButton
            variant="secondary"
            label={t('notifications.markAllRead')}
            onPress={() => markRead.mutate({}, { onError: showErrorToast })}
          />
        ) : null
      }
    />
  );
}
