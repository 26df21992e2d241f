import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordTap } from '../../../stores/punchQueue';
import { showToast } from '../../../utils/toast';

/** Returns the mutation that records a tap, confirms it and leads back to Home. */
export function useConfirmedTap(onRecorded) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();

  return useRecordTap(({ kind, deviceTime }) => {
    onRecorded?.();
    showToast(t(`punches.recorded.${kind}`, { time: formatTime(deviceTime) }));
    navigation.popTo('Home');
  });
}
