import { DAY_MS, addDaysToDate, getDateInZone, getWeekRange } from '@hourwell/domain/time';
import { eq } from 'drizzle-orm';
import { buildMemberRow } from '../../server/src/modules/members/invitations.js';
import { getMember } from '../../server/src/modules/members/lookup.js';
import { members, teams } from '../../server/src/modules/members/tables.js';
import { orgs } from '../../server/src/modules/orgs/tables.js';
import { createManualClock } from '../manualClock.js';
import { DEMO_PEOPLE } from './people.js';

export const HISTORY_WEEK_COUNT = 8;

const ORG_FIELDS = {
  name: 'Harborline Supply',
  timezone: 'America/New_York',
  currency: 'USD',
  weekStart: 1,
  taxRatePct: 12,
  disabilityRatePct: 1,
};

function buildProfile({ email, fullName, role, jobTitle, pay }, index, today) {
  const isSalary = pay > 1000;
  return {
    email,
    fullName,
    role,
    jobTitle,
    status: 'active',
    hireDate: addDaysToDate(today, -(1900 - index * 61)),
    [isSalary ? 'annualSalary' : 'hourlyRate']: pay,
    insurancePlan: index % 3 === 0 ? 'Bayside Health Family' : 'Bayside Health Standard',
    insurancePolicyNo: `BH-${40_210 + index * 37}`,
    bankRefMasked: `•••• ${1204 + index * 311}`,
    benefits: ['Dental and vision cover', 'Transit pass'],
    privileges: isSalary ? ['Staff discount', 'Reserved parking'] : ['Staff discount'],
  };
}

/** Inserts the people in order; each team's manager is listed before its members. */
async function insertStaff(context, today) {
  const { db, org } = context;
  const memberByKey = {};
  const teamByName = {};

  for (const [index, person] of DEMO_PEOPLE.entries()) {
    const { key, role, teamName } = person;
    if (role === 'manager') {
      [teamByName[teamName]] = await db
        .insert(teams)
        .values({ orgId: org.id, name: teamName })
        .returning();
    }

    const teamId = teamByName[teamName]?.id;
    const managerId = role === 'manager' ? memberByKey.henrik.id : null;
    const row = buildMemberRow(context, {
      ...buildProfile(person, index, today),
      teamId,
      managerId,
    });
    const [{ id }] = await db.insert(members).values(row).returning();
    if (role === 'manager') {
      await db.update(teams).set({ managerId: id }).where(eq(teams.id, teamId));
    }
    memberByKey[key] = await getMember(context, id);
  }
  return memberByKey;
}

/** Creates the organization and its staff, and returns what the other demo steps build on. */
export async function createDemoCompany(context) {
  const now = context.clock.now();
  const today = getDateInZone(now, ORG_FIELDS.timezone);
  const monday = getWeekRange(today, ORG_FIELDS.weekStart).from;
  const [org] = await context.db
    .insert(orgs)
    .values({ ...ORG_FIELDS, createdAt: new Date(now - 100 * DAY_MS) })
    .returning();
  const memberByKey = await insertStaff({ ...context, org }, today);

  return {
    now,
    today,
    org,
    memberByKey,
    /** Returns the date `dayIndex` days after the Monday `weekOffset` weeks from this week's. */
    getDate: (weekOffset, dayIndex) => addDaysToDate(monday, weekOffset * 7 + dayIndex),
    /** Returns a service context for a person, with a manual clock `dayOffset` days from now. */
    createContext: (memberKey, dayOffset = 0) => ({
      ...context,
      org,
      actor: memberByKey[memberKey],
      clock: createManualClock(now.getTime() + dayOffset * DAY_MS),
    }),
  };
}
