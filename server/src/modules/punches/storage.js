// The statements that every tap runs.
import { max } from 'date-fns/max';
import { startOfSecond } from 'date-fns/startOfSecond';
import { and, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { members } from '../members/tables.js';
import { openPunchFilter } from './lookup.js';
import { punches, taps } from './tables.js';

const queryTapState = definePreparedQuery('tap_state', ({ db }, { memberId, clientId }) =>
  db
    .select({
      storedTap: { id: taps.id, punchId: taps.punchId, conflictState: taps.conflictState },
      openPunch: punches,
    })
    .from(members)
    .leftJoin(taps, and(eq(taps.memberId, members.id), eq(taps.clientId, clientId)))
    .leftJoin(punches, and(eq(punches.memberId, members.id), openPunchFilter))
    .where(eq(members.id, memberId)),
);

const insertPunch = definePreparedQuery('insert_punch', ({ db, org }, fields) =>
  db
    .insert(punches)
    .values({ ...fields, orgId: org.id })
    .returning(),
);

const updateOpenPunch = definePreparedQuery('update_open_punch', ({ db }, { id, ...fields }) =>
  db.update(punches).set(fields).where(eq(punches.id, id)).returning(),
);

const insertTap = definePreparedQuery('insert_tap', ({ db, org }, fields) =>
  db.insert(taps).values({ ...fields, orgId: org.id }),
);

/** Reads the tap with the same `clientId` and the open punch in one round trip. */
export async function getTapState(context, { memberId, clientId }) {
  const [state] = await queryTapState(context, { memberId, clientId });
  return state;
}

export async function insertOpenPunch(context, tap, inFlag) {
  const [punch] = await insertPunch(context, {
    id: createUuidV7(),
    memberId: tap.memberId,
    inAt: startOfSecond(tap.receivedAt),
    deviceInAt: tap.deviceTime,
    inFlag,
    note: tap.note,
    source: 'app',
    status: 'open',
  });
  return punch;
}

function buildClosingFields(openPunch, closedAt) {
  return {
    // The clocks of two servers can differ slightly.
    outAt: max([startOfSecond(closedAt), openPunch.inAt]),
    // A review of the open punch did not cover its final length.
    isLengthReviewed: false,
    status: 'closed',
  };
}

export async function closePunchByTap(context, openPunch, tap, outFlag) {
  const [punch] = await updateOpenPunch(context, {
    ...buildClosingFields(openPunch, tap.receivedAt),
    id: openPunch.id,
    deviceOutAt: tap.deviceTime,
    outFlag,
    note: [openPunch.note, tap.note].filter(Boolean).join('\n'),
  });
  return punch;
}

export async function closePunch({ db }, openPunch, closedAt) {
  await db
    .update(punches)
    .set(buildClosingFields(openPunch, closedAt))
    .where(eq(punches.id, openPunch.id));
}

/** Stores a tap that led to `punchId`, or one that is a conflict. Returns its id. */
export async function saveTap(context, tap, { punchId = null, conflictState = null }) {
  const id = createUuidV7();
  await insertTap(context, { ...tap, id, punchId, conflictState });
  return id;
}
