import { getWorkStart } from '@hourwell/domain/punches/forgottenPunch';
import { addDaysToDate, getDateInZone } from '@hourwell/domain/time';
import { listPublishedShifts } from '../shifts/lookup.js';
import { findOpenPunch, serializePunch } from './lookup.js';

/** `shifts` are those around the open punch, so the phone can tell offline when it is overdue. */
export async function getPunchState(context) {
  const punch = await findOpenPunch(context, context.actor.id);
  if (!punch) {
    return { openPunch: null };
  }

  const date = getDateInZone(getWorkStart(punch), context.org.timezone);
  const shifts = await listPublishedShifts(context, {
    memberIds: [punch.memberId],
    from: addDaysToDate(date, -1),
    to: addDaysToDate(date, 1),
  });
  return { openPunch: serializePunch(context, punch), shifts };
}
