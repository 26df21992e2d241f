import { useEffect } from 'react';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useMarkNotificationsRead } from '../../../queries/notifications';
import { usePressedMessage } from '../../../stores/push';

/** Opens the link of each pressed system notification. Needs a screen that stays mounted. */
export function useNotificationPresses() {
  const { message, clearMessage } = usePressedMessage();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openLink = useOpenLink();

  useEffect(() => {
    if (!message) {
      return;
    }
    // On a cold start this effect runs before the navigator's own, which make it ready.
    const timer = setTimeout(() => {
      clearMessage();
      if (message.notificationId) {
        markRead({ id: message.notificationId });
      }
      openLink(message.link);
    });
    return () => clearTimeout(timer);
  }, [message, clearMessage, markRead, openLink]);
}
