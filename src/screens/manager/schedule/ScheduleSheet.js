import { OwnShiftSheet } from '../../employee/schedule/OwnShiftSheet';
import { AddShiftSheet } from './AddShiftSheet';
import { EditShiftSheet } from './EditShiftSheet';
import { MemberWeekSheet } from './MemberWeekSheet';

/** `sheet` is `{ kind, date, memberWeek?, shift? }`, and `kind` is 'member', 'request', 'add' or 'edit'. */
export function ScheduleSheet({ sheet, week, onChange, onDateChange }) {
  const { kind, date, memberWeek, shift } = sheet;
  const onClose = () => onChange(null);

  function showSavedShift(shiftDate) {
    onClose();
    onDateChange(shiftDate);
  }

  if (kind === 'member') {
    const onAdd = () => onChange({ kind: 'add', memberWeek });
    return <MemberWeekSheet week={week} memberWeek={memberWeek} onAdd={onAdd} onClose={onClose} />;
  }
  if (kind === 'request') {
    return <OwnShiftSheet shift={shift} onClose={onClose} />;
  }
  const formProps = { onSaved: showSavedShift, onClose };
  return kind === 'add' ? (
    <AddShiftSheet memberWeek={memberWeek} date={date} {...formProps} />
  ) : (
    <EditShiftSheet shift={shift} fullName={memberWeek.fullName} {...formProps} />
  );
}
