// The SQL equivalents of `getAttendedTimes`, for a row of `punches`.
import { sql } from 'drizzle-orm';
import { punches } from './tables.js';

function buildAttendedTime(flag, deviceTime, recordedTime) {
  return sql`case when ${flag} = 'late_sync' then ${deviceTime} else ${recordedTime} end`;
}

export const attendedInAt = buildAttendedTime(punches.inFlag, punches.deviceInAt, punches.inAt);
export const attendedOutAt = buildAttendedTime(punches.outFlag, punches.deviceOutAt, punches.outAt);
