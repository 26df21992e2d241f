import {
  createShiftSnapshot,
  hasSameTimes,
  hasShiftEnded,
} from '@hourwell/domain/requests/shiftRequests';
import { getDateInZone } from '@hourwell/domain/time';
import { ConflictError } from '../../../errors.js';
import { assertValidProposal, changeShifts } from '../../shifts/changes.js';
import { describeShiftTimes } from '../../shifts/notifications.js';
import { assertRequestCurrent, getRequestableShift, loadStaleCodes } from '../requestedShifts.js';

/** The payload's instants are stored as JSON strings. */
function parseChange({ shiftId, start, end }) {
  return { id: shiftId, start: new Date(start), end: new Date(end) };
}

function assertValidTimes({ clock }, shift, times) {
  if (hasSameTimes(shift, times)) {
    throw new ConflictError('shift_unchanged', `Shift ${shift.id} already has this start and end.`);
  }
  if (hasShiftEnded(times, clock.now())) {
    throw new ConflictError('shift_times_past', 'Expected payload.end to be in the future.');
  }
}

async function prepareRequest(context, member, payload) {
  const shift = await getRequestableShift(context, member, payload.shiftId);
  await assertValidProposal(context, [parseChange(payload)]);
  assertValidTimes(context, shift, payload);
  return {
    date: getDateInZone(Math.min(shift.start, payload.start), context.org.timezone),
    snapshot: { shift: createShiftSnapshot(shift) },
  };
}

async function applyRequest(context, member, request) {
  await assertRequestCurrent(context, request);
  assertValidTimes(context, request.snapshot.shift, request.payload);
  await changeShifts(context, [parseChange(request.payload)]);
}

function describeRequest(context, { snapshot, payload }) {
  const previousText = describeShiftTimes(context, snapshot.shift);
  return `move the shift of ${previousText} to ${describeShiftTimes(context, payload)}`;
}

export const change = {
  title: 'Shift change',
  category: 'schedule',
  topics: ['requests'],
  prepareRequest,
  applyRequest,
  describeRequest,
  loadDetails: loadStaleCodes,
};
