import { findShiftConflict } from '@hourwell/domain/shifts/conflicts';
import { shiftDurationSchema } from '@hourwell/domain/shifts/schemas';
import { getDateInZone } from '@hourwell/domain/time';
import { ConflictError } from '../../errors.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { listOverlappingShifts } from './lookup.js';

const CAUSE_BY_CONFLICT = {
  member_inactive: 'the member has status "inactive"',
  shift_on_leave: 'the date is a full day of approved leave',
  shift_overlap: 'it overlaps another shift',
};

/**
 * Throws 400 or 409 unless all `revisions` can be saved together. Writes nothing. A revision is
 * `{ shift, member, previousShift? }`: the proposed row, its member, and the stored row if any.
 */
export async function assertValidRevisions(context, revisions, { ignoresDrafts } = {}) {
  for (const revision of revisions) {
    const { shift, member } = revision;
    shiftDurationSchema.parse(shift);

    const date = getDateInZone(shift.start, context.org.timezone);
    const otherShifts = (await listOtherShifts(context, shift, revisions)).filter(
      other => !ignoresDrafts || other.state === 'published',
    );
    const approvedLeaveDates = await listBlockingLeave(context, revision, date);
    const code = findShiftConflict({ ...shift, date }, { member, otherShifts, approvedLeaveDates });
    if (code) {
      throw new ConflictError(
        code,
        `Member ${member.id} cannot take the shift on ${date}: ${CAUSE_BY_CONFLICT[code]}.`,
        { memberId: member.id, fullName: member.fullName, date },
      );
    }
  }
}

/** Returns the member's shifts around `shift`, as they are once `revisions` are saved. */
async function listOtherShifts(context, shift, revisions) {
  const revisedShifts = revisions.map(revision => revision.shift);
  const storedShifts = await listOverlappingShifts(context, [shift.memberId], shift);
  return [
    ...storedShifts.filter(stored => !revisedShifts.some(revised => revised.id === stored.id)),
    ...revisedShifts.filter(revised => revised !== shift && revised.memberId === shift.memberId),
  ];
}

/** Leave that was approved after a shift was added does not block edits within its date. */
function listBlockingLeave(context, { member, previousShift }, date) {
  const hasSameMemberAndDate =
    previousShift?.memberId === member.id &&
    getDateInZone(previousShift.start, context.org.timezone) === date;

  return hasSameMemberAndDate
    ? []
    : listLeaveDates(context, { memberIds: [member.id], from: date, to: date });
}
