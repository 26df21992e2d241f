import { getZoneOffsetMs } from '@hourwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../queries/viewer';
import { useAdapters } from '../stores/device';
import { getZoneCity } from '../utils/timeZones';
import { AppText } from './AppText';

/** Names the organization's time zone when the device's clock shows another time. */
export function TimeZoneNote() {
  const { t } = useTranslation();
  const { timezone } = useViewer().org;
  const { clock, device } = useAdapters();

  if (getZoneOffsetMs(clock.now(), timezone) === getZoneOffsetMs(clock.now(), device.timezone)) {
    return null;
  }
  return (
    <AppText variant="caption" align="center">
      {t('common.timeZoneNote', { zone: getZoneCity(timezone) })}
    </AppText>
  );
}
