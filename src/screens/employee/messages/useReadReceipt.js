import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useMarkThreadRead } from '../../../queries/messages';
import { useIsOnline } from '../../../stores/device';

/** Marks `thread` as read while its loaded messages are on the screen. */
export function useReadReceipt({ id, unreadCount, messageCount }, messagesQuery) {
  const { mutate: markRead } = useMarkThreadRead(id);
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const isVisible = isScreenFocused && isAppFocused && messagesQuery.isSuccess;
  const isReceiptDue = isVisible && isOnline && unreadCount > 0;

  useEffect(() => {
    if (isReceiptDue) {
      markRead({ sequenceNumber: messageCount });
    }
  }, [isReceiptDue, markRead, messageCount]);
}
