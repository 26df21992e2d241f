import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { matchColumns } from './columns.js';
import { buildDirectory } from './directory.js';
import { listImportIssues } from './issues.js';
import { planRows } from './plan.js';
import { parseRecord } from './records.js';
import { findStaffTable } from './table.js';

const LEAVE_TYPES = [{ id: 'vacation', name: 'Vacation' }];
const INES = { id: 'ines', email: 'ines@example.com', fullName: 'Inês Prado', role: 'employee' };

function readLines(lines, members) {
  const sheet = lines.map(line => line.split(','));
  const table = findStaffTable(sheet, LEAVE_TYPES);
  const records = table.rows.map(row => parseRecord(row, table, { today: '2026-06-01' }));
  return { file: { columns: table.columns, records }, directory: buildDirectory(records, members) };
}

function planLines(lines, members = []) {
  const { file, directory } = readLines(lines, members);
  assert.deepEqual(listImportIssues(file, directory), []);
  return planRows(file, { directory, teams: [{ name: 'Bakery' }], effectiveDate: '2025-12-31' });
}

describe('matchColumns', () => {
  const cases = [
    ['E-MAIL|first_name|Reports To', ['email', 'firstName', 'manager']],
    ['Department|Team', [null, 'teamName']],
    ['Manager|Manager email', [null, 'manager']],
    ['Name|Surname', ['firstName', 'lastName']],
    ['Hourly rate (EUR)|Salary (monthly)', ['hourlyRate', null]],
    ['Vacation used|Vacation days left', [null, 'balance']],
  ];
  for (const [headers, expected] of cases) {
    it(`reads ${headers} as ${JSON.stringify(expected)}`, () => {
      const fields = matchColumns(headers.split('|'), LEAVE_TYPES).map(column => column.field);
      assert.deepEqual(fields, expected);
    });
  }
});

describe('planRows', () => {
  it('lists only the fields that differ, with their stored values', () => {
    const member = { ...INES, jobTitle: 'Baker', hourlyRate: 18 };
    const [row] = planLines(['Email,Job title,Hourly rate', 'INES@example.com,Baker,19'], [member]);
    assert.deepEqual([row.fields, row.previousFields], [{ hourlyRate: 19 }, { hourlyRate: 18 }]);
  });

  it('does not replace a stored name by half a name', () => {
    const [row] = planLines(['Email,First name,Last name', 'ines@example.com,Inês,'], [INES]);
    assert.deepEqual(row.fields, {});
  });

  it('uses the stored spelling of a team', () => {
    const [row] = planLines(['Email,Team', 'ines@example.com,BAKERY'], [INES]);
    assert.equal(row.fields.teamName, 'Bakery');
  });

  it('reads İzmir and izmir as one team', () => {
    const rows = planLines([
      'Email,Name,Team',
      'al@example.com,Al,İzmir',
      'bo@example.com,Bo,izmir',
    ]);
    assert.equal(rows[1].fields.teamName, 'İzmir');
  });

  it('finds a manager by a unique name', () => {
    const [row] = planLines(['Email,Name,Manager', 'bo@example.com,Bo,inês prado'], [INES]);
    assert.equal(row.fields.managerEmail, 'ines@example.com');
  });

  it('makes a newly named manager a manager when the file has no Role column', () => {
    const lines = ['Email,Name,Manager', 'ines@example.com,,', 'bo@example.com,Bo,Inês Prado'];
    assert.deepEqual(planLines(lines, [INES])[0].fields, { role: 'manager' });
  });

  it('keeps the stored role of a manager whose Role cell is empty', () => {
    const lines = ['Email,Name,Manager,Role', 'ines@example.com', 'bo@example.com,Bo,Inês Prado'];
    assert.deepEqual(planLines(lines, [INES])[0].fields, {});
  });

  it("converts a balance in hours at the member's hours per day", () => {
    const lines = ['Email,Vacation hours', 'ines@example.com,45'];
    const [row] = planLines(lines, [{ ...INES, hoursPerDay: 6 }]);
    assert.deepEqual(row.balances, [{ leaveTypeId: 'vacation', days: 7.5 }]);
  });

  it('skips former staff, even with invalid cells', () => {
    const [row] = planLines(['Email,Name,Status,Vacation', ',Bo,Terminated,paid out']);
    assert.equal(row.isSkipped, true);
  });
});

describe('listImportIssues', () => {
  const members = [
    INES,
    { id: 'namesake', email: 'prado@example.com', fullName: 'Inês Prado' },
    { id: 'former', email: 'former@example.com', fullName: 'Fay', status: 'inactive' },
  ];
  const cases = [
    [',Bo,,', 'Email', 'email_required'],
    ['bo@example.com,,,', 'Name', 'name_required'],
    ['bo@example.com,#REF!,,', 'Name', 'formula_error'],
    ['bo@example.com,Bo\0,,', 'Name', 'invalid_character'],
    ['bo@example.com,Bo,Inês Prado,', 'Manager', 'ambiguous_manager'],
    ['bo@example.com,Bo,bo@example.com,', 'Manager', 'own_manager'],
    ['bo@example.com,Bo,Fay,', 'Manager', 'inactive_manager'],
    ['bo@example.com,Bo,,-1', 'Hourly rate', 'below_minimum'],
    ['bo@example.com,Bo,,18,50', 'Hourly rate', 'extra_cells'],
  ];
  for (const [line, column, rule] of cases) {
    it(`reports ${rule} in column ${column}`, () => {
      const { file, directory } = readLines(['Email,Name,Manager,Hourly rate', line], members);
      const issues = listImportIssues(file, directory).map(issue => [issue.column, issue.rule]);
      assert.deepEqual(issues, [[column, rule]]);
    });
  }
});
