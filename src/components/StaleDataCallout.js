import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../stores/device';
import { Callout } from './Callout';

/** Says that the data of `query` is from an earlier load, when it cannot be refreshed. */
export function StaleDataCallout({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined || (isOnline && !query.isError)) {
    return null;
  }
  if (!isOnline || query.error.code === 'unreachable') {
    return <Callout icon="wifi-off" text={t('common.offline')} />;
  }
  return (
    <Callout
      icon="alert-circle"
      text={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
