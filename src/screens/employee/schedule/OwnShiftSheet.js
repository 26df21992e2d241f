import { formatDate } from '@hourwell/domain/format';
import { hasShiftEnded } from '@hourwell/domain/requests/shiftRequests';
import { ListSection } from '../../../components/ListSection';
import { ModalSheet } from '../../../components/ModalSheet';
import { useAdapters } from '../../../stores/device';
import { PunchMenuItems, ShiftMenuItems } from '../requests/RequestMenuItems';
import { useScheduleText } from './useScheduleText';

/** Offers the requests that fit one of the viewer's published shifts. */
export function OwnShiftSheet({ shift, onClose }) {
  const { clock } = useAdapters();
  const { formatShiftTimes } = useScheduleText();

  return (
    <ModalSheet title={formatDate(shift.date)} subtitle={formatShiftTimes(shift)} onClose={onClose}>
      <ListSection>
        {hasShiftEnded(shift, clock.now()) ? (
          <PunchMenuItems date={shift.date} onClose={onClose} />
        ) : (
          <ShiftMenuItems shiftId={shift.id} onClose={onClose} />
        )}
      </ListSection>
    </ModalSheet>
  );
}
