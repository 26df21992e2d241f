import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { QueryList } from '../../../components/QueryList';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenLink } from '../../../hooks/useOpenLink';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../../queries/notifications';
import { showErrorToast } from '../../../utils/toast';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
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
        <ListItem
          title={item.title}
          description={item.body}
          right={
            item.readAt ? null : <StatusLabel tone="accent" label={t('notifications.unread')} />
          }
          hasChevron={Boolean(item.readAt)}
          onPress={() => openNotification(item)}
        >
          <AppText variant="caption">{formatDateTime(item.createdAt)}</AppText>
        </ListItem>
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
