import { addHolidays } from '../../server/src/modules/holidays/editing.js';
import { listHolidaySuggestions } from '../../server/src/modules/holidays/suggestions.js';
import { adjustBalance } from '../../server/src/modules/leave/adjustments.js';
import { setMemberRate } from '../../server/src/modules/leave/memberRates.js';
import { postOpeningBalances } from '../../server/src/modules/leave/openingBalances.js';
import { savePolicy } from '../../server/src/modules/leave/policy.js';
import { createStarterLeaveTypes } from '../../server/src/modules/leave/types.js';

const POLICY_PARAGRAPHS = [
  'Everyone at Harborline earns vacation from their first day, and we want you to take it. ' +
    'Apply two weeks ahead for three days or more, and two days ahead for anything shorter. ' +
    'Your manager answers within two working days.',
  'If you are sick, tell your manager before your shift starts, and record the days when you are ' +
    'back. From the fourth day in a row we ask for a doctor’s note.',
  'At most two people of a team can be away in the same week. When requests clash, the earlier ' +
    'one comes first.',
  'Unpaid leave is for when your vacation has run out. Talk to your manager before you apply.',
];

const CAPPED_MEMBER_KEYS = ['henrik', 'linh'];

async function addPublicHolidays(context, today) {
  const currentYear = Number(today.slice(0, 4));
  // In January, the demo's history reaches back into the year before.
  for (const year of [currentYear - 1, currentYear, currentYear + 1]) {
    await addHolidays(context, await listHolidaySuggestions(context, { country: 'US', year }));
  }
}

export async function addDemoLeaveTypes(demo) {
  const { elena, marcus } = demo.memberByKey;
  const context = demo.createContext('amara', -90);
  const [vacation] = await createStarterLeaveTypes(context);
  const leaveTypeId = vacation.id;
  await savePolicy(context, { text: POLICY_PARAGRAPHS.join('\n\n') });
  await addPublicHolidays(context, demo.today);

  const openingRows = Object.entries(demo.memberByKey).map(([key, member], index) => ({
    memberId: member.id,
    leaveTypeId,
    days: CAPPED_MEMBER_KEYS.includes(key) ? vacation.capDays - 1 : 10 + ((index * 2.5) % 9),
  }));
  await postOpeningBalances(context, openingRows);
  await setMemberRate(context, {
    memberId: marcus.id,
    leaveTypeId,
    accrualDaysPerMonth: 2,
    capDays: 30,
  });
  await adjustBalance(demo.createContext('amara', -75), {
    memberId: elena.id,
    leaveTypeId,
    days: 1,
    reason: 'Worked the Sunday stocktake',
  });
}
