import { createShiftSnapshot, listSwapChanges } from '@hourwell/domain/requests/shiftRequests';
import { getDateInZone } from '@hourwell/domain/time';
import { ConflictError, createInvalidInputError } from '../../../errors.js';
import { getMember } from '../../members/lookup.js';
import { changeShifts } from '../../shifts/changes.js';
import { describeShiftTimes } from '../../shifts/notifications.js';
import { assertRequestCurrent, getRequestableShift, loadStaleCodes } from '../requestedShifts.js';

function assertValidColleague(member, colleague) {
  if (colleague.id === member.id) {
    throw createInvalidInputError([
      {
        field: 'payload.colleagueId',
        rule: 'colleague_is_self',
        message: 'Expected a member other than the caller',
      },
    ]);
  }
  if (colleague.status === 'inactive') {
    throw new ConflictError('member_inactive', `Member ${colleague.id} has status "inactive".`);
  }
}

/** The requester may not read the colleague's schedule, so it is first checked on acceptance. */
async function prepareRequest(context, member, { shiftId, colleagueId }) {
  assertValidColleague(member, await getMember(context, colleagueId));
  const shift = await getRequestableShift(context, member, shiftId);
  return {
    colleagueId,
    date: getDateInZone(shift.start, context.org.timezone),
    snapshot: { shift: createShiftSnapshot(shift) },
  };
}

async function applyRequest(context, member, request) {
  await assertRequestCurrent(context, request);
  await changeShifts(context, listSwapChanges(request));
}

function describeRequest(context, { snapshot: { shift, returnShift } }, colleague) {
  const returnText = returnShift ? ` for ${describeShiftTimes(context, returnShift)}` : '';
  return `swap ${describeShiftTimes(context, shift)} with ${colleague.fullName}${returnText}`;
}

export const swap = {
  title: 'Shift swap',
  category: 'schedule',
  topics: ['requests'],
  prepareRequest,
  applyRequest,
  describeRequest,
  loadDetails: loadStaleCodes,
};
