import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { useFormat } from '../../../hooks/useFormat';
import { getErrorText } from '../../../i18n/errorText';

export function RefusedTapCallout({ tap: { kind, deviceTime, refusal }, onDismiss }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const time = formatRecentTime(deviceTime);
  const action = { label: t('common.dismiss'), onPress: onDismiss };

  if (refusal.code === 'tap_conflict') {
    return (
      <Callout
        tone="warning"
        icon="flag"
        title={t(`punches.conflictTap.${kind}`, { time })}
        text={`${t(`punches.conflictReason.${kind}`)} ${getErrorText(refusal)}`}
        action={action}
      />
    );
  }
  return (
    <Callout
      tone="danger"
      icon="alert-circle"
      title={t(`punches.refusedTap.${kind}`, { time })}
      text={getErrorText(refusal)}
      action={action}
    />
  );
}
