// A reader returns a function from a member's id to their punches, or their shifts, that match `where`.
import { groupBy } from '@hourwell/domain/collections';
import { sql } from 'drizzle-orm';
import { punches } from '../punches/tables.js';
import { shifts } from '../shifts/tables.js';

/** Returns a function from a member's id to their `rows`. */
export function groupByMember(rows) {
  const rowsByMemberId = groupBy(rows, row => row.memberId);
  return memberId => rowsByMemberId.get(memberId) ?? [];
}

async function readRows({ db }, table, where) {
  return groupByMember(await db.select().from(table).where(where));
}

/**
 * One JSON array of integers per member decodes many times faster than one row per record. It is
 * parsed on demand, so that a waiting batch gives the garbage collector no objects to copy.
 */
async function readIntegers({ db }, table, where, { columns, createRecord }) {
  const json = sql`to_json(array_agg(array[${sql.join(columns, sql`, `)}]))::text`;
  const rows = await db
    .select({ memberId: table.memberId, json })
    .from(table)
    .where(where)
    .groupBy(table.memberId);
  const jsonByMemberId = new Map(rows.map(row => [row.memberId, row.json]));
  return memberId => JSON.parse(jsonByMemberId.get(memberId) ?? '[]').map(createRecord);
}

const encodeInstant = column => sql`(date_part('epoch', ${column}) * 1000)::bigint`;
const decodeInstant = unixMs => (unixMs === null ? null : new Date(unixMs));

const PUNCH_TIMES = {
  columns: [encodeInstant(punches.inAt), encodeInstant(punches.outAt)],
  createRecord: ([inAt, outAt]) => ({ inAt: decodeInstant(inAt), outAt: decodeInstant(outAt) }),
};

const SHIFT_TIMES = {
  columns: [encodeInstant(shifts.start), encodeInstant(shifts.end), shifts.breakMin],
  createRecord: ([start, end, breakMin]) => ({
    start: decodeInstant(start),
    end: decodeInstant(end),
    breakMin,
  }),
};

/** Reads every column. */
export const rowReader = {
  readPunches: (context, where) => readRows(context, punches, where),
  readShifts: (context, where) => readRows(context, shifts, where),
};

/** Reads only the recorded times and the breaks, for a caller that returns no punch or shift. */
export const timeReader = {
  readPunches: (context, where) => readIntegers(context, punches, where, PUNCH_TIMES),
  readShifts: (context, where) => readIntegers(context, shifts, where, SHIFT_TIMES),
};
