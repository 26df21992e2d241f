import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { PageFooter } from '../../../components/PageFooter';
import { QueryView } from '../../../components/QueryView';
import { useColumnPadding } from '../../../hooks/useLayout';
import { useThreadMessages } from '../../../queries/messages';
import { spacing } from '../../../theme/tokens';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { useReadReceipt } from './useReadReceipt';

// The list follows new messages while it is within this fraction of its height from the end.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function DirectThread({ thread }) {
  const { t } = useTranslation();
  const { paddingHorizontal } = useColumnPadding();
  const listRef = useRef(null);
  const messagesQuery = useThreadMessages(thread.id, 'desc');
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = messagesQuery;
  const messages = useMemo(() => [...(data?.items ?? [])].reverse(), [data]);
  useReadReceipt(thread, messagesQuery);

  function scrollToLatest() {
    listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      {/* The keyboard and a growing draft shrink the list, which would hide its end. */}
      <View style={styles.messages} onLayout={scrollToLatest}>
        <QueryView query={messagesQuery}>
          {() => (
            <FlashList
              ref={listRef}
              data={messages}
              keyExtractor={message => message.id}
              renderItem={({ item, index }) => (
                <MessageBubble message={item} previousMessage={messages[index - 1]} />
              )}
              onStartReached={() => hasNextPage && !isFetchingNextPage && fetchNextPage()}
              maintainVisibleContentPosition={SCROLL_ANCHORING}
              contentContainerStyle={{ paddingHorizontal, paddingVertical: spacing.md }}
            />
          )}
        </QueryView>
      </View>
      {thread.peer.status === 'inactive' ? (
        <PageFooter>
          <Callout text={t('errors.recipient_inactive', { name: thread.peer.fullName })} />
        </PageFooter>
      ) : (
        <Composer threadId={thread.id} label={t('messages.message')} onSent={scrollToLatest} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
});
