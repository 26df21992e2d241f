import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { StatusLabel } from '../../../components/StatusLabel';
import { useFormat } from '../../../hooks/useFormat';

export function NotificationItem({ notification: { title, body, createdAt, readAt }, onPress }) {
  const { t } = useTranslation();
  const time = useFormat().formatRecentTime(createdAt);

  return (
    <ListItem title={title} description={body} onPress={onPress}>
      {readAt ? (
        <AppText variant="caption">{time}</AppText>
      ) : (
        <StatusLabel tone="accent" label={t('notifications.unread', { time })} />
      )}
    </ListItem>
  );
}
