import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { usePushPermission } from '../../../stores/push';

export function NotificationsBanner() {
  const { t } = useTranslation();
  const { isDenied, openSettings } = usePushPermission();

  if (!isDenied) {
    return null;
  }
  return (
    <Callout
      tone="accent"
      icon="bell-off"
      title={t('push.deniedTitle')}
      text={t('push.deniedText')}
      action={{ label: t('push.openSettings'), onPress: openSettings }}
    />
  );
}
