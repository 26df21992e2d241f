// A reader returns a Map from a member's id to their punches, or their shifts, that match `where`.
import { groupBy } from '@hourwell/domain/collections';
import { sql } from 'drizzle-orm';
import { punches } from '../punches/tables.js';
import { shifts } from '../shifts/tables.js';

export function groupByMember(rows) {
  return groupBy(rows, row => row.memberId);
}

async function readRows({ db }, table, where) {
  return groupByMember(await db.select().from(table).where(where));
}

/** One JSON array of integers per member decodes many times faster than one row per record. */
async function readIntegers({ db }, table, where, { columns, createRecord }) {
  const tuples = sql`to_json(array_agg(array[${sql.join(columns, sql`, `)}]))`;
  const rows = await db
    .select({ memberId: table.memberId, tuples })
    .from(table)
    .where(where)
    .groupBy(table.memberId);
  return new Map(rows.map(row => [row.memberId, row.tuples.map(createRecord)]));
}

function convertToUnixMs(column) {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}

const PUNCH_TIMES = {
  columns: [convertToUnixMs(punches.inAt), convertToUnixMs(punches.outAt)],
  createRecord: ([inMs, outMs]) => ({
    inAt: new Date(inMs),
    outAt: outMs === null ? null : new Date(outMs),
  }),
};

const SHIFT_TIMES = {
  columns: [convertToUnixMs(shifts.start), convertToUnixMs(shifts.end), shifts.breakMin],
  createRecord: ([startMs, endMs, breakMin]) => ({
    start: new Date(startMs),
    end: new Date(endMs),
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
