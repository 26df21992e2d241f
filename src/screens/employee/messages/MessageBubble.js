import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormat } from '../../../hooks/useFormat';
import { useViewer } from '../../../queries/viewer';
import { colors, radii, spacing } from '../../../theme/tokens';

/** Shows the date above the first message of each day. */
export function MessageBubble({ message, previousMessage }) {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormat();
  const isOwn = message.senderId === useViewer().member.id;
  const dateText = formatInstantDate(message.sentAt);
  const isFirstOfDate = !previousMessage || formatInstantDate(previousMessage.sentAt) !== dateText;
  const time = formatTime(message.sentAt);
  const name = isOwn ? t('messages.you') : message.senderName;

  return (
    <View>
      {isFirstOfDate ? (
        <AppText variant="caption" align="center" style={styles.date}>
          {dateText}
        </AppText>
      ) : null}
      <View style={[styles.bubble, isOwn ? styles.sent : styles.received]}>
        <AppText
          selectable
          aria-label={t('messages.preview', { name, text: message.body })}
          style={isOwn && styles.sentText}
        >
          {message.body}
        </AppText>
        <AppText variant="caption" align="right" style={isOwn && styles.sentTime}>
          {isOwn && message.readBy.length > 0 ? t('messages.read', { time }) : time}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.lg },
  bubble: {
    maxWidth: '84%',
    gap: 2,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  sent: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.accent,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  sentText: { color: colors.onAccent },
  sentTime: { color: colors.accentFill },
});
