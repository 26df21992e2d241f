import { getBody } from '../apiClient.js';
import { listNotifications } from './notifications.js';

/** Adds a draft for Monday 1 June 2026, 09:00 to 17:00 UTC, unless `shiftFields` gives other times. */
export function addShift(manager, member, shiftFields) {
  return manager.post('/shifts', {
    memberId: member.id,
    start: '2026-06-01T09:00:00Z',
    end: '2026-06-01T17:00:00Z',
    ...shiftFields,
  });
}

export async function createPublishedShift(manager, member, shiftFields) {
  const shift = await getBody(addShift(manager, member, shiftFields));
  await getBody(manager.post(`/weeks/${shift.weekKey}/publish`));
  return { ...shift, state: 'published' };
}

/** Returns the `start` and `end` of a shift within one UTC date. */
export function buildShiftTimes(date, startTime = '09:00', endTime = '17:00') {
  return { start: `${date}T${startTime}:00.000Z`, end: `${date}T${endTime}:00.000Z` };
}

/** Lists the shifts of June 2026 that `reader` may see, unless `query` gives other dates. */
export async function listVisibleShifts(reader, query) {
  const range = { from: '2026-06-01', to: '2026-06-30' };
  return (await getBody(reader.get('/shifts', { ...range, ...query }))).items;
}

/** Returns the newest first. */
export async function listScheduleNotifications(member) {
  const items = await listNotifications(member);
  return items
    .filter(item => item.category === 'schedule')
    .map(({ title, body, link }) => ({ title, body, link }));
}
