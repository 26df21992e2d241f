import { addHours } from 'date-fns/addHours';
import { submitRequest } from '../../server/src/modules/requests/lifecycle.js';
import { acceptSwap } from '../../server/src/modules/requests/swapAnswers.js';
import { listPublishedShifts } from '../../server/src/modules/shifts/lookup.js';

async function getNextWeekShift(demo, memberKey, dayIndex) {
  const context = demo.createContext(memberKey);
  const date = demo.getDate(1, dayIndex);
  const range = { memberIds: [context.actor.id], from: date, to: date };
  const [shift] = await listPublishedShifts(context, range);
  return shift;
}

async function requestSwap(demo, { memberKey, colleagueKey, dayIndex, dayOffset, reason }) {
  const shift = await getNextWeekShift(demo, memberKey, dayIndex);
  const payload = { shiftId: shift.id, colleagueId: demo.memberByKey[colleagueKey].id };
  return submitRequest(demo.createContext(memberKey, dayOffset), { kind: 'swap', payload, reason });
}

async function addAcceptedSwap(demo) {
  const request = await requestSwap(demo, {
    memberKey: 'owen',
    colleagueKey: 'dmitri',
    dayIndex: 0,
    dayOffset: -1.1,
    reason: 'My driving test is on Monday morning',
  });
  const returnShift = await getNextWeekShift(demo, 'dmitri', 0);
  await acceptSwap(demo.createContext('dmitri', -0.6), request.id, {
    returnShiftId: returnShift.id,
  });
}

async function addShiftChange(demo) {
  const { id, start, end } = await getNextWeekShift(demo, 'elena', 2);
  await submitRequest(demo.createContext('elena', -0.9), {
    kind: 'change',
    payload: { shiftId: id, start: addHours(start, 2), end: addHours(end, 2) },
    reason: 'Dentist first thing, and I can stay later',
  });
}

export async function addDemoShiftRequests(demo) {
  await addAcceptedSwap(demo);
  await addShiftChange(demo);
  await requestSwap(demo, {
    memberKey: 'dmitri',
    colleagueKey: 'elena',
    dayIndex: 4,
    dayOffset: -0.15,
    reason: 'My parents fly in on Friday night',
  });
}
