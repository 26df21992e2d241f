import { roundDecimal } from '@hourwell/domain/decimal';
import { convertToHours, sumDailyHours } from '@hourwell/domain/hours/dailyHours';
import { getWeekRange, listDates } from '@hourwell/domain/time';
import { and } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { members } from '../members/tables.js';
import { getToday } from '../orgs/calendar.js';
import { selectMemberPage } from './memberBatches.js';
import { iterateMemberHours, loadMemberHours } from './memberHours.js';
import { timeReader } from './recordReaders.js';
import { buildStaffFilter } from './staffFilter.js';

function getQueryWeek(context, { date }) {
  return getWeekRange(date ?? getToday(context), context.org.weekStart);
}

function summarizeWeek({ member, days, getProjection }) {
  return {
    memberId: member.id,
    fullName: member.fullName,
    ...sumDailyHours(days),
    ...getProjection(),
  };
}

function hasOvertimeRisk({ getProjection }) {
  return getProjection().projectedOvertimeHours > 0;
}

/** Finds one member more than `limit`, which is how `selectPage` detects a next page. */
async function buildOvertimeFilter(context, where, range, { limit, cursor }) {
  const memberIds = [];
  for await (const memberHours of iterateMemberHours(context, { where, range, cursor })) {
    if (hasOvertimeRisk(memberHours)) {
      memberIds.push(memberHours.member.id);
    }
    if (memberIds.length > limit) {
      break;
    }
  }
  return and(where, matchAny(members.id, memberIds));
}

export async function listTeamTimesheets(context, query) {
  const week = getQueryWeek(context, query);
  const staffFilter = await buildStaffFilter(context, query, week.from);
  const where = query.overtimeOnly
    ? await buildOvertimeFilter(context, staffFilter, week, query)
    : staffFilter;

  const { items, nextCursor } = await selectMemberPage(context, { where, page: query });
  const pageHours = await loadMemberHours(context, items, week, timeReader);
  return { ...week, items: pageHours.map(summarizeWeek), nextCursor };
}

const TOTAL_HEADER_BY_FIELD = {
  totalHours: 'Total hours',
  overtimeHours: 'Overtime hours',
  scheduledHours: 'Scheduled hours',
  unreviewedHours: 'Hours awaiting approval',
  projectedOvertimeHours: 'Projected overtime hours',
};

function buildExportRow(memberHours) {
  const { fullName, email, teamName } = memberHours.member;
  const summary = summarizeWeek(memberHours);
  const hours = [
    ...memberHours.days.map(day => convertToHours(day.workedSeconds)),
    ...Object.keys(TOTAL_HEADER_BY_FIELD).map(field => summary[field]),
  ];
  return [fullName, email, teamName, ...hours.map(value => roundDecimal(value, 2))];
}

/** Returns the CSV rows of every member whom `listTeamTimesheets` lists on any page. */
export async function exportTeamTimesheets(context, query) {
  const range = getQueryWeek(context, query);
  const where = await buildStaffFilter(context, query, range.from);
  const rows = [
    ['Name', 'E-mail', 'Team', ...listDates(range), ...Object.values(TOTAL_HEADER_BY_FIELD)],
  ];

  for await (const memberHours of iterateMemberHours(context, { where, range })) {
    if (!query.overtimeOnly || hasOvertimeRisk(memberHours)) {
      rows.push(buildExportRow(memberHours));
    }
  }
  return { fileName: `timesheets-${range.from}.csv`, rows };
}
