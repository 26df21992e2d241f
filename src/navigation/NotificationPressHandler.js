import { useEffect } from 'react';
import { useOpenLink } from '../hooks/useOpenLink';
import { useMarkNotificationsRead } from '../queries/notifications';
import { usePressedMessage } from '../stores/push';

/** Opens the link of each pressed system notification. Mount it once the navigator is ready. */
export function NotificationPressHandler() {
  const { message, clearMessage } = usePressedMessage();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openLink = useOpenLink();

  useEffect(() => {
    if (!message) {
      return;
    }
    clearMessage();
    if (message.notificationId) {
      markRead({ id: message.notificationId });
    }
    openLink(message.link);
  }, [message, clearMessage, markRead, openLink]);

  return null;
}
