import { max } from 'date-fns/max';
import { startOfSecond } from 'date-fns/startOfSecond';
import { and, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { members } from '../members/tables.js';
import { openPunchFilter } from './lookup.js';
import { punches, taps } from './tables.js';

// A review of the open punch did not cover its final length.
const CLOSED_FIELDS = { status: 'closed', isLengthReviewed: false };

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

/** Starts a statement that also stores the tap of the punch that it writes. */
function prependTapInsert({ db, org }, values) {
  const tapInsert = db.insert(taps).values({ ...values, id: values.tapId, orgId: org.id });
  return db.with(db.$with('tap').as(tapInsert.returning({ id: taps.id })));
}

const executePunchIn = definePreparedQuery('punch_in', (context, values) =>
  prependTapInsert(context, values)
    .insert(punches)
    .values({
      id: values.punchId,
      orgId: context.org.id,
      memberId: values.memberId,
      inAt: values.inAt,
      deviceInAt: values.deviceTime,
      inFlag: values.flag,
      note: values.note,
      source: 'app',
      status: 'open',
    })
    .returning(),
);

const executePunchOut = definePreparedQuery('punch_out', (context, values) =>
  prependTapInsert(context, values)
    .update(punches)
    .set({
      ...CLOSED_FIELDS,
      outAt: values.outAt,
      deviceOutAt: values.deviceTime,
      outFlag: values.flag,
      note: values.punchNote,
    })
    .where(eq(punches.id, values.punchId))
    .returning(),
);

/** Reads the tap with the same `clientId` and the open punch in one round trip. */
export async function getTapState(context, { memberId, clientId }) {
  const [state] = await queryTapState(context, { memberId, clientId });
  return state;
}

export async function savePunchIn(context, tap, flag) {
  const [punch] = await executePunchIn(context, {
    ...tap,
    flag,
    tapId: createUuidV7(),
    punchId: createUuidV7(),
    inAt: startOfSecond(tap.receivedAt),
  });
  return punch;
}

/** The clocks of two servers can differ slightly. */
function getOutAt(openPunch, closedAt) {
  return max([startOfSecond(closedAt), openPunch.inAt]);
}

export async function savePunchOut(context, tap, flag, openPunch) {
  const [punch] = await executePunchOut(context, {
    ...tap,
    flag,
    tapId: createUuidV7(),
    punchId: openPunch.id,
    outAt: getOutAt(openPunch, tap.receivedAt),
    punchNote: [openPunch.note, tap.note].filter(Boolean).join('\n'),
  });
  return punch;
}

/** Closes a punch without a tap. */
export async function closePunch({ db }, openPunch, closedAt) {
  await db
    .update(punches)
    .set({ ...CLOSED_FIELDS, outAt: getOutAt(openPunch, closedAt) })
    .where(eq(punches.id, openPunch.id));
}

/** Returns the conflict's id. */
export async function saveConflict({ db, org }, tap) {
  const [{ id }] = await db
    .insert(taps)
    .values({ ...tap, orgId: org.id, conflictState: 'pending' })
    .returning({ id: taps.id });
  return id;
}
