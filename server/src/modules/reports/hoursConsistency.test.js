import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE_MS, SECONDS_PER_HOUR, SECOND_MS, addDaysToDate } from '@hourwell/domain/time';
import fc from 'fast-check';
import { getBody } from '../../../testing/apiClient.js';
import { createMember, createOrg } from '../../../testing/factories/company.js';
import {
  createPayPeriod,
  finalizePeriod,
  getEmployeePayslip,
} from '../../../testing/factories/payroll.js';
import { createPunch } from '../../../testing/factories/punches.js';
import { getReport } from '../../../testing/factories/reports.js';
import { createPublishedShift } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

// The lengths keep consecutive slots from overlapping, and a punch below the 16 h flag.
const slotArbitrary = fc.record({
  lengthMin: fc.integer({ min: 16 * 60, max: 26 * 60 }),
  shift: fc.option(
    fc.record({ lengthMin: fc.integer({ min: 120, max: 720 }), breakMin: fc.nat(60) }),
    { freq: 3 },
  ),
  punches: fc.array(
    fc.record({
      gapSeconds: fc.nat(SECONDS_PER_HOUR),
      lengthSeconds: fc.integer({ min: 3 * SECONDS_PER_HOUR, max: 7 * SECONDS_PER_HOUR }),
    }),
    { maxLength: 2 },
  ),
});

const scenarioArbitrary = fc.record({
  timezone: fc.constantFrom(
    'America/New_York',
    'America/Santiago',
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ),
  weekStart: fc.nat(6),
  overtimeWeeklyHours: fc.integer({ min: 20, max: 40 }),
  // Each precedes a clock change in some of the zones.
  startDate: fc.constantFrom('2026-09-01', '2026-09-29', '2026-10-22', '2027-03-09'),
  rangeOffsetDays: fc.nat(4),
  rangeDayCount: fc.integer({ min: 3, max: 12 }),
  slots: fc.array(slotArbitrary, { minLength: 10, maxLength: 14 }),
});

async function recordSlot({ admin, employee }, { shift, punches }, startMs) {
  if (shift) {
    await createPublishedShift(admin, employee, {
      start: new Date(startMs),
      end: new Date(startMs + shift.lengthMin * MINUTE_MS),
      breakMin: shift.breakMin,
    });
  }

  let outMs = startMs;
  for (const { gapSeconds, lengthSeconds } of punches) {
    const inMs = outMs + gapSeconds * SECOND_MS;
    outMs = inMs + lengthSeconds * SECOND_MS;
    await createPunch(server, employee, inMs, outMs);
  }
}

async function createScenarioFixture(scenario) {
  const { timezone, weekStart, overtimeWeeklyHours, startDate } = scenario;
  server.clock.set(startDate);
  const { org, admin } = await createOrg(server, { timezone, weekStart });
  await getBody(admin.patch(`/orgs/${org.id}`, { overtimeWeeklyHours }));
  const employee = await createMember(server, admin, { hireDate: '2020-01-01', hourlyRate: 20 });

  let startMs = Date.parse(startDate);
  for (const slot of scenario.slots) {
    await recordSlot({ admin, employee }, slot, startMs);
    startMs += slot.lengthMin * MINUTE_MS;
  }

  server.clock.set(addDaysToDate(startDate, 20));
  const start = addDaysToDate(startDate, scenario.rangeOffsetDays);
  const end = addDaysToDate(start, scenario.rangeDayCount - 1);
  return { admin, employee, period: await createPayPeriod(admin, { start, end }) };
}

/** Returns the employee's `{ totalHours, overtimeHours }` according to each source. */
async function getHoursBySource(fixture) {
  const { admin, employee, period } = fixture;
  const range = { from: period.start, to: period.end };
  const addTotal = payslip => ({
    ...payslip,
    totalHours: payslip.regularHours + payslip.overtimeHours,
  });

  const timesheet = await getBody(admin.get(`/timesheets/${employee.id}`, range));
  const hoursReport = await getReport(admin, 'hours', range);
  const overtimeReport = await getReport(admin, 'overtime', range);
  const draftPayslip = await getEmployeePayslip(fixture);
  await getBody(finalizePeriod(fixture));

  return {
    timesheet,
    reportItem: hoursReport.items.find(item => item.memberId === employee.id),
    reportTotals: { ...hoursReport.totals, ...overtimeReport.totals },
    draftPayslip: addTotal(draftPayslip),
    finalizedPayslip: addTotal(await getEmployeePayslip(fixture)),
  };
}

function convertToSeconds({ totalHours, overtimeHours }) {
  return [totalHours, overtimeHours].map(hours => Math.round(hours * SECONDS_PER_HOUR));
}

it('gives the same hours in the timesheet, the reports and the payslip', async () => {
  let overtimeRunCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { timesheet, ...hoursBySource } = await getHoursBySource(
        await createScenarioFixture(scenario),
      );

      for (const [source, hours] of Object.entries(hoursBySource)) {
        assert.deepEqual(
          { [source]: convertToSeconds(hours) },
          { [source]: convertToSeconds(timesheet) },
        );
      }
      overtimeRunCount += timesheet.overtimeHours > 0 ? 1 : 0;
    }),
    // Shrinking is off, because each run makes about 60 requests.
    { seed: 20_260_601, numRuns: 12, unbiased: true, endOnFailure: true },
  );

  assert.ok(overtimeRunCount >= 5, `Only ${overtimeRunCount} runs had overtime.`);
});
