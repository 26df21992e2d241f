import { useTranslation } from 'react-i18next';
import { useCreateShift } from '../../../queries/shifts';
import { ShiftFormSheet } from './ShiftFormSheet';

const DEFAULT_SHIFT = { startTime: '09:00', endTime: '17:00', breakMin: 0, label: '' };

/** With `memberWeek`, the form starts from that member's last shift of the week. */
export function AddShiftSheet({ memberWeek, date, ...sheetProps }) {
  const { t } = useTranslation();
  const template = memberWeek?.shifts.at(-1) ?? DEFAULT_SHIFT;

  return (
    <ShiftFormSheet
      title={t('schedule.addShift')}
      subtitle={t('schedule.draftHint')}
      shift={{ ...template, memberId: memberWeek?.memberId ?? null, date }}
      fullName={memberWeek?.fullName}
      mutation={useCreateShift()}
      {...sheetProps}
    />
  );
}
