// A planned row is `{ row, email, fullName, memberId, isSkipped, fields, previousFields, balances }`.
// `memberId` is null for a new member. `fields` holds only what changes, with `teamName` and
// `managerEmail` in place of ids, which a new team or manager does not have yet.
import { roundDays, roundStoredDays } from '../leave/balance.js';
import { findColumn } from './columns.js';
import { isFormerStaff, listManagerCandidates } from './directory.js';
import { getNameKey, normalizeText } from './text.js';

const DEFAULT_HOURS_PER_DAY = 8;

function isSameValue(field, value, storedValue) {
  const getKey = field === 'teamName' ? getNameKey : normalizeText;
  return value === storedValue || getKey(String(value)) === getKey(String(storedValue ?? ''));
}

function compareFields(fields, member) {
  const changes = Object.entries(fields).filter(
    ([field, value]) =>
      value !== undefined && !(member && isSameValue(field, value, member[field])),
  );
  return {
    fields: Object.fromEntries(changes),
    previousFields: Object.fromEntries(changes.map(([field]) => [field, member?.[field]])),
  };
}

function convertBalances({ balances, fields }, member) {
  const hoursPerDay = fields.hoursPerDay ?? member?.hoursPerDay ?? DEFAULT_HOURS_PER_DAY;
  return balances.map(({ leaveTypeId, unit, amount }) => ({
    leaveTypeId,
    days: unit === 'hours' ? roundStoredDays(amount / hoursPerDay) : amount,
  }));
}

function planRow(record, { directory, teamNameByKey, effectiveDate }) {
  const { email, firstName, lastName, status, manager, teamName, ...profile } = record.fields;
  const member = directory.memberByEmail.get(email);
  const fullName = directory.personByEmail.get(email)?.fullName ?? profile.fullName;
  const identity = { row: record.row, email, fullName, memberId: member?.id ?? null };
  if (isFormerStaff(record, directory)) {
    return { ...identity, isSkipped: true, fields: {}, previousFields: {}, balances: [] };
  }

  const balances = convertBalances(record, member);
  // Someone with a balance on `effectiveDate` was employed by then, and accrues from then on.
  const defaultHireDate = !member && balances.length > 0 ? effectiveDate : undefined;
  const fields = {
    ...profile,
    fullName,
    hireDate: profile.hireDate ?? defaultHireDate,
    teamName: teamName && teamNameByKey.get(getNameKey(teamName)),
    managerEmail: manager && listManagerCandidates(record, directory)[0].email,
  };
  return { ...identity, isSkipped: false, ...compareFields(fields, member), balances };
}

/** An employee decides no requests, so a newly named manager needs the manager role. */
function promoteManagers(rows, columns, { memberByEmail }) {
  const managerEmails = new Set(rows.map(row => row.fields.managerEmail));
  const hasRoleColumn = Boolean(findColumn(columns, 'role'));

  return rows.map(row => {
    const member = memberByEmail.get(row.email);
    const isRoleOpen = member ? !hasRoleColumn && member.role === 'employee' : !row.fields.role;
    return !row.isSkipped && isRoleOpen && managerEmails.has(row.email)
      ? { ...row, ...compareFields({ role: 'manager', ...row.fields }, member) }
      : row;
  });
}

/** Returns a planned row for each record of a file that has no issues. */
export function planRows({ records, columns }, { directory, teams, effectiveDate }) {
  const teamNames = [
    ...teams.map(team => team.name),
    ...records.map(record => record.fields.teamName),
  ];
  // Reversed, so that the stored spelling wins, and otherwise the file's first.
  const teamNameByKey = new Map(
    teamNames
      .filter(Boolean)
      .reverse()
      .map(name => [getNameKey(name), name]),
  );

  const rows = records.map(record => planRow(record, { directory, teamNameByKey, effectiveDate }));
  return promoteManagers(rows, columns, directory);
}

export function listNewTeamNames(rows, teams) {
  const storedKeys = new Set(teams.map(team => getNameKey(team.name)));
  const teamNames = new Set(rows.map(row => row.fields.teamName));
  return [...teamNames].filter(name => name && !storedKeys.has(getNameKey(name)));
}

/** Each of the row's `balances` needs `isSkipped` and `previousDays` from the ledger. */
export function getRowAction({ memberId, isSkipped, fields, balances }) {
  if (isSkipped) {
    return 'skipped';
  }
  if (!memberId) {
    return 'created';
  }
  const changesBalance = balances.some(
    balance => !balance.isSkipped && roundDays(balance.days) !== balance.previousDays,
  );
  return changesBalance || Object.keys(fields).length > 0 ? 'updated' : 'unchanged';
}
