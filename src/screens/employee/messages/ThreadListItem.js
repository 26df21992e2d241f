import { formatDate } from '@hourwell/domain/format';
import { getExcerpt } from '@hourwell/domain/messages/notificationRules';
import { getDateInZone } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { CountBadge } from '../../../components/CountBadge';
import { createIconRenderer } from '../../../components/FeatherIcon';
import { InitialsAvatar } from '../../../components/InitialsAvatar';
import { ListItem } from '../../../components/ListItem';
import { useFormat } from '../../../hooks/useFormat';
import { useViewer } from '../../../queries/viewer';
import { colors, spacing } from '../../../theme/tokens';
import { getThreadTitle } from './threadText';

export function ThreadListItem({ thread, onPress }) {
  const { t } = useTranslation();
  const { member } = useViewer();
  const { peer, excerpt, messageCount, latestMessage } = thread;
  const isOwn = latestMessage.senderId === member.id;
  const text = getExcerpt(latestMessage.body);
  const name = isOwn ? t('messages.you') : latestMessage.senderName;
  const preview = peer && !isOwn ? text : t('messages.preview', { name, text });

  return (
    <ListItem
      title={getThreadTitle(thread)}
      left={<ThreadAvatar thread={thread} />}
      right={<ThreadActivity thread={thread} />}
      hasChevron={false}
      onPress={onPress}
    >
      <AppText variant="detail" numberOfLines={2}>
        {peer ? preview : excerpt}
      </AppText>
      {peer ? null : (
        <AppText variant="caption" numberOfLines={1}>
          {messageCount > 1 ? preview : name}
        </AppText>
      )}
    </ListItem>
  );
}

function ThreadAvatar({ thread: { peer, audience } }) {
  if (peer) {
    return <InitialsAvatar name={peer.fullName} />;
  }
  const icon = createIconRenderer(audience === 'all' ? 'radio' : 'users');
  return <Avatar.Icon icon={icon} size={36} color={colors.accent} style={styles.avatar} />;
}

function ThreadActivity({ thread: { lastSentAt, unreadCount } }) {
  const { t } = useTranslation();
  const { org, today } = useViewer();
  const { formatTime } = useFormat();
  const date = getDateInZone(lastSentAt, org.timezone);

  return (
    <View style={styles.activity}>
      <AppText variant="caption" tone={unreadCount > 0 ? 'accent' : undefined}>
        {date === today ? formatTime(lastSentAt) : formatDate(date, 'd MMM')}
      </AppText>
      {unreadCount > 0 ? (
        <View aria-label={t('messages.unread', { count: unreadCount })}>
          <CountBadge count={unreadCount} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colors.accentFill },
  activity: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.xs, paddingTop: 2 },
});
