import {
  findOpenPunchShift,
  getWorkStart,
  isPunchOutOverdue,
} from '@hourwell/domain/punches/forgottenPunch';
import { MINUTE_MS } from '@hourwell/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { useFormat } from '../../../hooks/useFormat';
import { usePunchState } from '../../../queries/punches';
import { useNow } from '../../../stores/device';
import { useQueuedTaps } from '../../../stores/punchQueue';
import { ForgottenPunchSheet } from './ForgottenPunchSheet';

/** Renders nothing unless the viewer's open punch is overdue. */
export function ForgottenPunchCallout() {
  const { openPunch, shifts = [] } = usePunchState().data ?? {};
  const { pendingTaps } = useQueuedTaps();
  const now = useNow(MINUTE_MS);

  // A queued tap may already be the punch-out.
  if (!openPunch || pendingTaps.length > 0) {
    return null;
  }
  const shift = findOpenPunchShift(openPunch, shifts, now);
  return isPunchOutOverdue(openPunch, shift, now) ? (
    <OverduePunchCallout punch={openPunch} shift={shift} now={now} />
  ) : null;
}

function OverduePunchCallout({ punch, shift, now }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Callout
        tone="warning"
        icon="clock"
        title={t('corrections.forgotten.title')}
        text={t('corrections.forgotten.text', {
          time: formatDateTime(getWorkStart(punch)),
        })}
        action={{ label: t('corrections.forgotten.action'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen ? (
        <ForgottenPunchSheet
          punch={punch}
          shift={shift}
          now={now}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
