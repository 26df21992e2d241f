import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { getErrorText, getIssueText } from '../../../i18n/errorText';

export function PreviewErrorCallout({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.code === 'ambiguous_dates') {
    return <Callout icon="help-circle" text={getErrorText(error)} />;
  }

  const fieldIssue = error.details?.fields?.[0];
  const isRefusal = error.status < 500;
  return (
    <Callout
      tone="danger"
      icon="alert-circle"
      text={fieldIssue ? getIssueText(fieldIssue) : getErrorText(error)}
      action={isRefusal ? undefined : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
