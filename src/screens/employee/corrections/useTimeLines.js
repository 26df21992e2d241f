import { getProposedTimes, hasTapFlag } from '@hourwell/domain/punches/flags';
import { getChangedTimes } from '@hourwell/domain/punches/corrections';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePunchFormat } from '../../../hooks/usePunchFormat';

/** Returns functions that give both times of a record as `{ label, text }` lines. */
export function useTimeLines() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatDatedPunchTimes } = usePunchFormat();

  const createLines = (labelKey, times) =>
    times ? [{ label: t(labelKey), text: formatDatedPunchTimes(times) }] : [];

  function listPunchLines(punch) {
    return [
      ...createLines('corrections.recorded', punch),
      ...createLines('corrections.device', hasTapFlag(punch) && getProposedTimes(punch)),
    ];
  }

  function listCorrectionLines({ payload, punch, snapshot }) {
    const recordedTimes = punch ?? snapshot;
    return [
      ...createLines(punch ? 'corrections.recorded' : 'corrections.original', recordedTimes),
      ...createLines(
        'requests.requested',
        !payload.isVoid && getChangedTimes(payload, recordedTimes),
      ),
    ];
  }

  function listConflictLines({ deviceTime, receivedAt }) {
    return [
      { label: t('conflicts.received'), text: formatDateTime(receivedAt) },
      { label: t('corrections.device'), text: formatDateTime(deviceTime) },
    ];
  }

  return { listPunchLines, listCorrectionLines, listConflictLines };
}
