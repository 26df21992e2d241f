import { WEEKDAY_NAMES } from '../weekdays.js';
import { formatBalanceHeader } from './columns.js';
import { STAFF_FIELDS } from './fields.js';
import { escapeApostrophe } from './text.js';

const EXPORTED_FIELDS = Object.keys(STAFF_FIELDS).filter(
  field => field !== 'firstName' && field !== 'lastName',
);

function escapeCells(cells) {
  return cells.map(cell => (typeof cell === 'string' ? escapeApostrophe(cell) : cell));
}

export function buildExportHeader(leaveTypes) {
  return escapeCells([
    ...EXPORTED_FIELDS.map(field => STAFF_FIELDS[field].headers[0]),
    ...leaveTypes.map(formatBalanceHeader),
  ]);
}

/** `member` has `teamName` and `managerEmail`, and `balances` covers each of `leaveTypes`. */
export function buildExportRow(member, balances, leaveTypes) {
  const values = {
    ...member,
    manager: member.managerEmail,
    workingWeekdays: member.workingWeekdays.map(day => WEEKDAY_NAMES[day].slice(0, 3)).join(' '),
  };
  return escapeCells([
    ...EXPORTED_FIELDS.map(field => values[field]),
    ...leaveTypes.map(({ id }) => balances.find(item => item.leaveTypeId === id)?.availableDays),
  ]);
}
