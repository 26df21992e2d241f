import { createHash } from 'node:crypto';
import { getExpectedTimes } from '@hourwell/domain/hours/projection';
import { MINUTE_MS, addDaysToDate } from '@hourwell/domain/time';
import { insertRows } from '../../server/src/db/insertion.js';
import { punches } from '../../server/src/modules/punches/tables.js';
import { loadMemberHours } from '../../server/src/modules/timesheets/memberHours.js';
import { HISTORY_WEEK_COUNT } from './company.js';

// The share of a person's shifts, in percent.
const DEFAULT_RATES = { latePct: 5, overtimePct: 3, absentPct: 0 };
const RATES_BY_KEY = {
  elena: { overtimePct: 15 },
  jose: { overtimePct: 60 },
  linh: { overtimePct: 35 },
  caleb: { overtimePct: 45 },
  samira: { latePct: 40, absentPct: 4 },
  noah: { latePct: 25, absentPct: 6 },
  isaac: { latePct: 20, absentPct: 4 },
};

// The number of dates without punches, counting back from today. Elena is the login who tries the
// punch button, and addDemoCorrections gives the others their flagged punches.
const EMPTY_DATE_COUNT_BY_KEY = { elena: 1, kofi: 3, tamsin: 3, owen: 3 };

/** Returns a function that gives the same sequence of integers, `min` to `max`, for one `seed`. */
function createRandomSource(seed) {
  let callCount = 0;
  return function getRandomInt(min, max) {
    callCount += 1;
    const hash = createHash('sha256').update(`${seed}:${callCount}`).digest();
    return min + (hash.readUInt32BE() % (max - min + 1));
  };
}

/** Returns the times that a person punched for a shift, or null when they did not work it. */
function simulateShift(memberKey, shift, { date, leave }) {
  const getRandomInt = createRandomSource(`${memberKey}:${date}`);
  const rates = { ...DEFAULT_RATES, ...RATES_BY_KEY[memberKey] };
  const isSampled = ratePct => getRandomInt(1, 100) <= ratePct;
  const { inAt, outAt } = getExpectedTimes(shift, leave);
  if (inAt >= outAt || isSampled(rates.absentPct)) {
    return null;
  }

  const inOffsetMin = isSampled(rates.latePct) ? getRandomInt(7, 28) : getRandomInt(-2, 4);
  const outOffsetMin = isSampled(rates.overtimePct) ? getRandomInt(40, 110) : getRandomInt(-3, 1);
  return {
    inAt: new Date(inAt.getTime() + inOffsetMin * MINUTE_MS),
    outAt: new Date(outAt.getTime() + outOffsetMin * MINUTE_MS),
  };
}

function buildMemberPunches({ org, now, today, memberByKey }, memberKey, days) {
  const lastDate = addDaysToDate(today, -(EMPTY_DATE_COUNT_BY_KEY[memberKey] ?? 0));
  const punchTimes = days
    .filter(day => day.date <= lastDate)
    .flatMap(day => day.shifts.map(shift => simulateShift(memberKey, shift, day)))
    .filter(times => times && times.inAt <= now);

  return punchTimes.map((times, index) => {
    const outAt = new Date(Math.min(times.outAt, punchTimes[index + 1]?.inAt ?? Infinity));
    return {
      orgId: org.id,
      memberId: memberByKey[memberKey].id,
      source: 'app',
      inAt: times.inAt,
      deviceInAt: times.inAt,
      ...(outAt <= now ? { status: 'closed', outAt, deviceOutAt: outAt } : { status: 'open' }),
    };
  });
}

/** Adds punches that follow the published shifts, with some lateness, overtime and absence. */
export async function addDemoPunches(demo) {
  const context = demo.createContext('amara');
  const range = { from: demo.getDate(-HISTORY_WEEK_COUNT, 0), to: demo.today };
  const staffHours = await loadMemberHours(context, Object.values(demo.memberByKey), range);

  const rows = Object.keys(demo.memberByKey).flatMap((memberKey, index) =>
    buildMemberPunches(demo, memberKey, staffHours[index].days),
  );
  await insertRows(context, punches, rows);
}
