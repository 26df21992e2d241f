import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { TimesSection } from '../corrections/TimesSection';

export function RequestedShiftsSection({ lines, staleCode }) {
  const { t } = useTranslation();

  return (
    <>
      {staleCode ? (
        <Callout
          tone="warning"
          icon="alert-circle"
          title={t('requests.stale')}
          text={t(`errors.${staleCode}`)}
        />
      ) : null}
      <TimesSection title={t('requests.times')} lines={lines} />
    </>
  );
}
