import { getBody } from '../apiClient.js';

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
