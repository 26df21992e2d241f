import { hasTapFlag } from '@hourwell/domain/punches/flags';
import { useTranslation } from 'react-i18next';
import { HoursEffectSection } from './HoursEffectSection';
import { TimesSection } from './TimesSection';
import { useTimeLines } from './useTimeLines';

/** Both times of a punch, why it is flagged, and what its device time would do to the hours. */
export function PunchSummary({ punch }) {
  const { t } = useTranslation();
  const { listPunchLines } = useTimeLines();

  return (
    <>
      <TimesSection
        lines={[...listPunchLines(punch), { label: t('corrections.note'), text: punch.note }]}
        note={punch.flags.map(flag => t(`corrections.flagHints.${flag}`)).join(' ')}
      />
      {hasTapFlag(punch) ? (
        <HoursEffectSection
          title={t('corrections.deviceEffect')}
          hoursEffect={punch.hoursEffect}
          isPunchOpen={!punch.outAt}
        />
      ) : null}
    </>
  );
}
