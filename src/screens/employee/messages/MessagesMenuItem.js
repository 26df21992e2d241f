import { useTranslation } from 'react-i18next';
import { MenuItem } from '../../../components/MenuItem';
import { useUnreadMessageCount } from '../../../queries/messages';

export function MessagesMenuItem() {
  const { t } = useTranslation();
  const count = useUnreadMessageCount();

  return (
    <MenuItem
      routeName="Messages"
      icon="message-square"
      count={count}
      aria-label={count > 0 ? t('messages.menuUnread', { count }) : undefined}
    />
  );
}
