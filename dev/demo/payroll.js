import { getInstantInZone } from '@hourwell/domain/time';
import { finalizePeriod } from '../../server/src/modules/payroll/finalization.js';
import { listPeriodPayslips, updatePayslip } from '../../server/src/modules/payroll/payslips.js';
import { createPeriod } from '../../server/src/modules/payroll/periods.js';

// Each period lasts two weeks, from the Monday `weekOffset` weeks from this week's.
const FINALIZED_PERIODS = [
  { weekOffset: -7, entriesByKey: {} },
  {
    weekOffset: -5,
    entriesByKey: { elena: { grossAdjustment: 60, adjustmentReason: 'First aid course' } },
  },
  {
    weekOffset: -3,
    entriesByKey: {
      elena: { bonus: 150, bonusDirectDeposit: true },
      marcus: { bonus: 400, bonusDirectDeposit: true },
      linh: { bonus: 150, bonusDirectDeposit: false },
    },
  },
];
const DRAFT_PERIOD = {
  weekOffset: -1,
  entriesByKey: { caleb: { bonus: 120, bonusDirectDeposit: true } },
};

async function addPeriod(demo, { weekOffset, entriesByKey }) {
  const context = demo.createContext('amara');
  const dates = { start: demo.getDate(weekOffset, 0), end: demo.getDate(weekOffset + 1, 6) };
  const period = await createPeriod(context, dates);

  for (const [memberKey, entries] of Object.entries(entriesByKey)) {
    const query = { search: demo.memberByKey[memberKey].fullName, limit: 1 };
    const { items } = await listPeriodPayslips(context, period.id, query);
    await updatePayslip(context, items[0].id, entries);
  }
  return period;
}

/** Finalizes each past period on the Monday after it, and leaves the current one as a draft. */
export async function addDemoPayroll(demo) {
  for (const definition of FINALIZED_PERIODS) {
    const period = await addPeriod(demo, definition);
    const context = demo.createContext('amara');
    const payDate = demo.getDate(definition.weekOffset + 2, 0);
    context.clock.set(getInstantInZone(payDate, '11:00', demo.org.timezone));
    await finalizePeriod(context, period.id, { acknowledgeWarnings: true });
  }
  await addPeriod(demo, DRAFT_PERIOD);
}
