import { useTranslation } from 'react-i18next';
import { getErrorText } from '../i18n/errorText';
import { EmptyView } from './EmptyView';
import { LoadingView } from './LoadingView';

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyView icon="wifi-off" title={t('common.offlineTitle')} text={t('common.offlineHint')} />
    );
  }
  if (!query.isError) {
    return <LoadingView />;
  }
  if (query.error.status === 403) {
    return (
      <EmptyView icon="lock" title={t('common.accessDenied')} text={getErrorText(query.error)} />
    );
  }
  return (
    <EmptyView
      icon="alert-circle"
      title={t('common.loadFailed')}
      text={getErrorText(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
