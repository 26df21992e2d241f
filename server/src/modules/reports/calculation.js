import { getPermissionScope } from '@hourwell/domain/permissions';
import {
  calculateEfficiencyFigures,
  summarizeEfficiency,
} from '@hourwell/domain/reports/efficiency';
import {
  calculateAbsenceFigures,
  calculateHoursFigures,
  calculateLeaveFigures,
  calculateOvertimeFigures,
} from '@hourwell/domain/reports/memberFigures';
import {
  summarizeAbsence,
  summarizeHours,
  summarizeLeave,
  summarizeOvertime,
} from '@hourwell/domain/reports/summaries';
import { assertPermission, buildScopeFilter } from '../members/access.js';
import { iterateMemberHours } from '../timesheets/memberHours.js';
import { iterateMemberLeave } from './memberLeave.js';

const STEPS_BY_TYPE = {
  hours: {
    iterateMembers: iterateMemberHours,
    calculateFigures: calculateHoursFigures,
    summarizeRows: summarizeHours,
  },
  overtime: {
    iterateMembers: iterateMemberHours,
    calculateFigures: calculateOvertimeFigures,
    summarizeRows: summarizeOvertime,
  },
  absence: {
    iterateMembers: iterateMemberHours,
    calculateFigures: calculateAbsenceFigures,
    summarizeRows: summarizeAbsence,
  },
  'leave-usage': {
    iterateMembers: iterateMemberLeave,
    calculateFigures: calculateLeaveFigures,
    summarizeRows: summarizeLeave,
  },
  efficiency: {
    iterateMembers: iterateMemberHours,
    calculateFigures: calculateEfficiencyFigures,
    summarizeRows: summarizeEfficiency,
  },
};

/** Returns the rows of the members in the caller's scope, in name order, after `cursor`. */
export async function listMemberRows(context, type, { range, cursor, maxRowCount = Infinity }) {
  assertPermission(context, 'reports.read');
  const { iterateMembers, calculateFigures } = STEPS_BY_TYPE[type];
  const where = buildScopeFilter(context, 'reports.read');
  const now = context.clock.now();

  const rows = [];
  for await (const records of iterateMembers(context, { where, range, cursor })) {
    const { id, fullName, email, teamName } = records.member;
    const figures = calculateFigures(records, now);
    if (figures) {
      rows.push({ memberId: id, fullName, email, teamName, ...figures });
    }
    if (rows.length === maxRowCount) {
      break;
    }
  }
  return rows;
}

/** Returns a report with all of its items. */
export async function calculateReport(context, type, range) {
  const rows = await listMemberRows(context, type, { range });
  const scope = getPermissionScope(context.actor, 'reports.read');
  return { id: type, type, range, scope, ...STEPS_BY_TYPE[type].summarizeRows(rows, context.org) };
}
