import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { QueryList } from '../../../components/QueryList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormat } from '../../../hooks/useFormat';
import { useThreadMessages } from '../../../queries/messages';
import { spacing } from '../../../theme/tokens';
import { showToast } from '../../../utils/toast';
import { Composer } from './Composer';
import { getThreadTitle } from './threadText';
import { useReadReceipt } from './useReadReceipt';

export function AnnouncementThread({ thread }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const messagesQuery = useThreadMessages(thread.id, 'asc');
  const [announcement, ...replies] = messagesQuery.data?.items ?? [];
  useReadReceipt(thread, messagesQuery);

  return (
    <>
      <QueryList
        query={{ ...messagesQuery, data: announcement && { items: replies } }}
        header={
          announcement ? <AnnouncementHeader thread={thread} announcement={announcement} /> : null
        }
        empty={{
          icon: 'message-circle',
          title: t('messages.noReplies'),
          text: t('messages.noRepliesHint'),
        }}
        renderItem={({ item }) => (
          <ListItem title={item.senderName}>
            <AppText selectable>{item.body}</AppText>
            <AppText variant="caption">{formatDateTime(item.sentAt)}</AppText>
          </ListItem>
        )}
      />
      <Composer
        threadId={thread.id}
        label={t('messages.reply')}
        onSent={() => showToast(t('messages.replySent'))}
      />
    </>
  );
}

function AnnouncementHeader({ thread, announcement: { senderName, body, sentAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();

  return (
    <>
      <ListSection>
        <ListItem
          title={senderName}
          description={t('messages.sentTo', {
            audience: getThreadTitle(thread),
            time: formatDateTime(sentAt),
          })}
          left={<InitialsAvatar name={senderName} />}
        />
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
        <ListItem
          icon="eye"
          tone="neutral"
          title={t('messages.readBy', { count: thread.readerCount })}
          onPress={() => navigation.navigate('ThreadReaders', { id: thread.id })}
        />
      </ListSection>
      <SectionHeader title={t('messages.replies')} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
