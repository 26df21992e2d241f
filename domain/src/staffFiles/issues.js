// The checks that need other rows or the stored members. Each returns an issue or undefined.
import { findColumn } from './columns.js';
import { isFormerStaff, listManagerCandidates } from './directory.js';
import { STAFF_FIELDS } from './fields.js';
import { locateIssue } from './records.js';

const NAME_FIELDS = ['fullName', 'firstName', 'lastName'];

function hasCellIssue(record, fields) {
  return record.issues.some(issue => fields.includes(issue.field));
}

function checkEmail(record, { firstRowByEmail }) {
  const firstRow = firstRowByEmail.get(record.fields.email);
  if (firstRow < record.row) {
    return { rule: 'duplicate_email', message: `Same e-mail as row ${firstRow}`, firstRow };
  }
  return firstRow || hasCellIssue(record, ['email'])
    ? undefined
    : { rule: 'email_required', message: 'Expected an e-mail address' };
}

function checkName(record, { personByEmail }) {
  const person = personByEmail.get(record.fields.email);
  return !person || person.fullName || hasCellIssue(record, NAME_FIELDS)
    ? undefined
    : { rule: 'name_required', message: 'Expected a name for a new member' };
}

function checkManager(record, directory) {
  const { email, manager } = record.fields;
  if (!manager) {
    return undefined;
  }

  const [person, ...otherPeople] = listManagerCandidates(record, directory);
  if (!person) {
    return { rule: 'unknown_manager', message: 'No member or row has this e-mail or name' };
  }
  if (otherPeople.length > 0) {
    return { rule: 'ambiguous_manager', message: 'Several people have this name; use an e-mail' };
  }
  if (person.email === directory.memberByEmail.get(email)?.managerEmail) {
    return undefined;
  }
  if (person.email === email) {
    return { rule: 'own_manager', message: 'A member cannot be their own manager' };
  }
  return person.status === 'inactive'
    ? { rule: 'inactive_manager', message: 'The manager is deactivated' }
    : undefined;
}

const CHECK_BY_FIELD = { email: checkEmail, fullName: checkName, manager: checkManager };

function listRecordIssues(record, columns, directory) {
  const issues = Object.entries(CHECK_BY_FIELD).flatMap(([field, check]) => {
    const issue = check(record, directory);
    const column = findColumn(columns, field) ?? { field, header: STAFF_FIELDS[field].headers[0] };
    const position = { row: record.row, column, cell: record.fields[field] };
    return issue ? [{ ...locateIssue(issue, position), ...issue }] : [];
  });

  const getColumnIndex = issue => columns.findIndex(({ header }) => header === issue.column);
  return [...record.issues, ...issues].sort((a, b) => getColumnIndex(a) - getColumnIndex(b));
}

/** Returns every reason to refuse the file, in the order of its rows and columns. */
export function listImportIssues({ records, columns }, directory) {
  return records
    .filter(record => !isFormerStaff(record, directory))
    .flatMap(record => listRecordIssues(record, columns, directory));
}
