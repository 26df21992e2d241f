import { roundDecimal } from '@hourwell/domain/decimal';
import { MAX_PAGE_SIZE } from '@hourwell/domain/limits';
import { getReportFileName } from '@hourwell/domain/reports/ranges';
import { WEEKDAY_NAMES } from '@hourwell/domain/weekdays';
import { calculateReport } from './calculation.js';
import { getShare } from './shares.js';

const MEMBER_COLUMNS = {
  Name: item => item.fullName,
  'E-mail': item => item.email,
  Team: item => item.teamName,
};

/** Maps each column's header to the function that reads its cell from an item. */
const COLUMNS_BY_TYPE = {
  hours: {
    ...MEMBER_COLUMNS,
    'Total hours': item => item.totalHours,
    'Overtime hours': item => item.overtimeHours,
    'Scheduled hours': item => item.scheduledHours,
    'Hours awaiting approval': item => item.unreviewedHours,
  },
  overtime: {
    ...MEMBER_COLUMNS,
    'Overtime hours': item => item.overtimeHours,
    'Total hours': item => item.totalHours,
  },
  absence: {
    ...MEMBER_COLUMNS,
    'Missed shifts': item => item.missedShiftCount,
    'Missed hours': item => item.missedHours,
    'Hours awaiting approval': item => item.unreviewedHours,
    Dates: item => item.dates.join('; '),
  },
  'leave-usage': {
    ...MEMBER_COLUMNS,
    Days: item => item.days,
    'Paid days': item => item.paidDays,
    'Unpaid days': item => item.unpaidDays,
    'Days by leave type': item =>
      item.leaveTypes.map(({ leaveTypeName, days }) => `${leaveTypeName}: ${days}`).join('; '),
  },
  efficiency: {
    Weekday: item => WEEKDAY_NAMES[item.weekday],
    'Hours worked': item => item.totalHours,
    'Hours scheduled': item => item.scheduledHours,
    'Efficiency %': item => item.efficiencyPct,
  },
};

function buildCsvFile(report) {
  const columns = COLUMNS_BY_TYPE[report.type];
  const formatCell = value => (typeof value === 'number' ? roundDecimal(value, 2) : value);
  const buildRow = item => Object.values(columns).map(getCell => formatCell(getCell(item)));

  return {
    fileName: getReportFileName(report, 'csv'),
    rows: [Object.keys(columns), ...report.items.map(buildRow)],
  };
}

export async function exportReport(context, type, range) {
  return buildCsvFile(await calculateReport(context, type, range));
}

export async function exportShare(context, shareId) {
  const pages = [];
  do {
    const page = { limit: MAX_PAGE_SIZE, cursor: pages.at(-1)?.nextCursor };
    pages.push((await getShare(context, shareId, page)).snapshot);
  } while (pages.at(-1).nextCursor);
  return buildCsvFile({ ...pages[0], items: pages.flatMap(page => page.items) });
}
