import { randomUUID } from 'node:crypto';
import { MINUTE_MS, addDaysToDate, getInstantInZone } from '@hourwell/domain/time';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { listPunches } from '../../server/src/modules/punches/lookup.js';
import { recordTap } from '../../server/src/modules/punches/recording.js';
import { correctPunch } from '../../server/src/modules/punchReviews/editing.js';
import { decideRequest, submitRequest } from '../../server/src/modules/requests/lifecycle.js';
import { listPublishedShifts } from '../../server/src/modules/shifts/lookup.js';

function createContextAt(demo, memberKey, instant) {
  const context = demo.createContext(memberKey);
  context.clock.set(min([instant, demo.now]));
  return context;
}

function listShifts(demo, memberKey, date) {
  const memberIds = [demo.memberByKey[memberKey].id];
  return listPublishedShifts(demo.createContext(memberKey), { memberIds, from: date, to: date });
}

/** A date without a shift is worked as an extra day. */
async function getWorkday(demo, memberKey, dayOffset) {
  const date = addDaysToDate(demo.today, dayOffset);
  const [shift] = await listShifts(demo, memberKey, date);
  const getInstant = time => getInstantInZone(date, time, demo.org.timezone);
  return shift ?? { start: getInstant('08:00'), end: getInstant('13:00') };
}

async function addTap(
  demo,
  memberKey,
  kind,
  tappedAt,
  { syncedAt = tappedAt, skewMs = 0, note = '' } = {},
) {
  const context = createContextAt(demo, memberKey, syncedAt);
  const { punch } = await recordTap(context, {
    clientId: randomUUID(),
    kind,
    deviceTime: new Date(tappedAt.getTime() + skewMs),
    queuedMs: Math.max(0, context.clock.now() - tappedAt),
    note,
  });
  return punch;
}

function requestCorrection(demo, memberKey, punch, times, reason) {
  const payload = { punchId: punch.id, inAt: punch.inAt, outAt: punch.outAt, ...times };
  const context = createContextAt(demo, memberKey, addMinutes(punch.outAt, 45));
  return submitRequest(context, { kind: 'punchCorrection', payload, reason });
}

async function addLateSyncs(demo) {
  const workdays = [await getWorkday(demo, 'kofi', -2), await getWorkday(demo, 'kofi', -1)];
  const syncedAt = addMinutes(workdays[1].end, 52);
  for (const [index, { start, end }] of workdays.entries()) {
    await addTap(demo, 'kofi', 'in', addMinutes(start, -3 * index), {
      syncedAt,
      note: 'At the cold store',
    });
    await addTap(demo, 'kofi', 'out', end, { syncedAt });
  }

  const { start, end } = await getWorkday(demo, 'owen', -2);
  await addTap(demo, 'owen', 'in', start);
  await addTap(demo, 'owen', 'out', end, { syncedAt: addMinutes(end, 45) });
}

async function addConflict(demo) {
  const { start, end } = await getWorkday(demo, 'tamsin', -2);
  const { id, memberId } = await addTap(demo, 'tamsin', 'in', start);
  await correctPunch(createContextAt(demo, 'marcus', addMinutes(end, 60)), {
    memberId,
    payload: { punchId: id, inAt: start, outAt: end },
    reason: 'No punch-out, so I used the end of the shift',
    conflictIds: [],
  });

  const syncedAt = addMinutes(end, 110);
  await addTap(demo, 'tamsin', 'out', addMinutes(end, 30), { syncedAt }).catch(error => {
    if (error.code !== 'tap_conflict') {
      throw error;
    }
  });
}

async function addClockSkew(demo) {
  const { start, end } = await getWorkday(demo, 'tamsin', -1);
  await addTap(demo, 'tamsin', 'in', addMinutes(start, 18), { skewMs: -18 * MINUTE_MS });
  await addTap(demo, 'tamsin', 'out', end);
}

async function addPendingCorrection(demo) {
  const { start, end } = await getWorkday(demo, 'owen', -1);
  await addTap(demo, 'owen', 'in', addMinutes(start, 75));
  const punch = await addTap(demo, 'owen', 'out', end);
  const reason = 'Went straight to unload the early truck and punched in afterwards';
  await requestCorrection(demo, 'owen', punch, { inAt: start }, reason);
}

async function addApprovedCorrection(demo) {
  const { items } = await listPunches(demo.createContext('elena'), {
    from: addDaysToDate(demo.today, -28),
    to: addDaysToDate(demo.today, -3),
    limit: 50,
  });
  const punch = items.at(-1);
  const outAt = addMinutes(punch.outAt, 30);
  const reason = 'Called back for a rush order after I had punched out';

  const request = await requestCorrection(demo, 'elena', punch, { outAt }, reason);
  await decideRequest(createContextAt(demo, 'marcus', addMinutes(outAt, 40)), request.id, {
    decision: 'approved',
    comment: 'Thanks for staying',
  });
}

async function addCurrentPunch(demo, memberKey) {
  const [shift] = await listShifts(demo, memberKey, demo.today);
  if (shift?.start <= demo.now) {
    await addTap(demo, memberKey, 'in', shift.start);
  }
  if (shift?.end <= demo.now) {
    await addTap(demo, memberKey, 'out', shift.end);
  }
}

/** Fills the dates that `addDemoPunches` leaves empty with work for Marcus to review. */
export async function addDemoCorrections(demo) {
  await addApprovedCorrection(demo);
  await addLateSyncs(demo);
  await addConflict(demo);
  await addClockSkew(demo);
  await addPendingCorrection(demo);
  for (const memberKey of ['kofi', 'tamsin', 'owen']) {
    await addCurrentPunch(demo, memberKey);
  }
}
