import { calculatePayslip } from '@hourwell/domain/payroll/payslip';
import { getPeriodRange } from '@hourwell/domain/payroll/periods';
import { listPayslipWarnings } from '@hourwell/domain/payroll/warnings';
import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, gt, gte, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';
import { members } from '../members/tables.js';
import { punches } from '../punches/tables.js';
import { loadHoursIterator } from '../timesheets/memberHours.js';
import { findOrCreateRows } from './storage.js';

/** Selects those employed on a date of `period`. A punch counts too, in case `hireDate` is wrong. */
export function buildDraftPayeeFilter({ db, org }, period) {
  const { start, end } = getInstantRange(getPeriodRange(period), org.timezone);
  const isEmployed = and(
    lte(members.hireDate, period.end),
    or(isNull(members.deactivationDate), gte(members.deactivationDate, period.start)),
    or(
      isNull(members.gapStartDate),
      gt(members.gapStartDate, period.start),
      lt(members.gapEndDate, period.end),
    ),
  );
  // With `exists`, PostgreSQL may hash all of the period's punches instead of probing the index.
  const hasPunch = db
    .select({ isFound: sql`true` })
    .from(punches)
    .where(
      and(
        eq(punches.memberId, members.id),
        ne(punches.status, 'voided'),
        gte(punches.inAt, start),
        lt(punches.inAt, end),
      ),
    )
    .limit(1);
  return and(eq(members.orgId, org.id), or(isEmployed, hasPunch));
}

function buildDraftRow({ org }, period, { member, days }, row) {
  const { jobTitle, bankRefMasked } = member;
  const figures = calculatePayslip({ member, org, period, days, entries: row });
  return { ...row, statement: { jobTitle, bankRefMasked, ...figures } };
}

function listRowWarnings({ org }, period, { member, days }, { statement }) {
  const warnings = listPayslipWarnings({ member, org, period, days, gross: statement.gross });
  return warnings.map(warning => ({ ...warning, memberId: member.id, fullName: member.fullName }));
}

/** Calculates the `rows` of `payees` from current data, and the `warnings` that this raises. */
export async function calculateDraftRows(context, period, payees) {
  const storedRows = await findOrCreateRows(context, period, payees);
  const rowByMemberId = new Map(storedRows.map(row => [row.memberId, row]));
  const payeeHours = await loadHoursIterator(context, payees, getPeriodRange(period));

  const rows = [];
  const warnings = [];
  for await (const hours of payeeHours) {
    const row = buildDraftRow(context, period, hours, rowByMemberId.get(hours.member.id));
    rows.push(row);
    warnings.push(...listRowWarnings(context, period, hours, row));
  }
  return { rows, warnings };
}
