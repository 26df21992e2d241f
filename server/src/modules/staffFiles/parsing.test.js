import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { parseStaffFile } from './parsing.js';

const OPTIONS = { leaveTypes: [{ id: 'vacation', name: 'Vacation' }], today: '2026-06-01' };
const HEADER = 'Email,Full name,Hire date,Vacation';
const LINES = [
  HEADER,
  'chloe@example.com,"Lefèvre, Chloé",2020-09-14,11.5',
  'jorg@example.com,Jörg Müller,2023-04-03,3',
];
const CLEAN_TEXT = LINES.join('\n');
const EXPECTED_PEOPLE = [
  ['chloe@example.com', 'Lefèvre, Chloé', '2020-09-14', 11.5],
  ['jorg@example.com', 'Jörg Müller', '2023-04-03', 3],
];

const buildDateCell = date => ({ value: new Date(date), format: 'mm/dd/yyyy' });
const SHEET = [
  [null],
  HEADER.split(','),
  ['chloe@example.com', 'Lefèvre, Chloé', buildDateCell('2020-09-14'), 11.5],
  [null],
  ['jorg@example.com', 'Jörg Müller', buildDateCell('2023-04-03'), 3],
];

function writeWorkbook(...sheets) {
  return writeExcelFile(sheets.map(data => ({ data }))).toBuffer();
}

function parseContent(content) {
  return parseStaffFile(Buffer.from(content), OPTIONS);
}

const ordinaryFiles = {
  'plain UTF-8': CLEAN_TEXT,
  'a byte order mark and CRLF': `\ufeff${LINES.join('\r\n')}\r\n`,
  'mixed line ends': `${LINES[0]}\r\n${LINES[1]}\n${LINES[2]}\r`,
  'Windows-1252': iconv.encode(CLEAN_TEXT, 'windows-1252'),
  'UTF-16 with tabs': iconv.encode(CLEAN_TEXT.replace(/,(?! )/g, '\t'), 'utf-16'),
  'decomposed accents': CLEAN_TEXT.normalize('NFD'),
  'no-break spaces': CLEAN_TEXT.replaceAll(' ', '\u00a0'),
  'a space after each separator': CLEAN_TEXT.replace(/,(?! )/g, ', '),
  'a separator hint': `sep=,\n${CLEAN_TEXT}`,
  'empty rows and a total': `${LINES.join('\n,,,\n')}\n  \nTotal,,,14.5`,
  'a title, semicolons, decimal commas and a running number': [
    'Staff e-mail list, June',
    'Email;hr@example.com',
    'No.;VACATION;Start Date;Name;E-Mail',
    '1;11,5;14.09.2020;Lefèvre, Chloé; Chloe@Example.com',
    '2;3,0;03.04.2023;Jörg Müller;jorg@example.com',
    '3;;;;',
  ].join('\n'),
  'XLSX with a cover sheet': await writeWorkbook([['Staff list']], SHEET),
};

const refusedFiles = [
  ['no_email_column', 'an empty file', ''],
  ['no_email_column', 'a file without a header', LINES[1]],
  ['no_rows', 'a header alone', HEADER],
  ['duplicate_column', 'a repeated column', 'Email,Vacation,vacation\na@example.com,1,2'],
  ['unclosed_quote', 'an unclosed quote', `${HEADER}\na@example.com,"Al\n${LINES[2]}`],
  ['too_many_rows', '20,001 rows', `Email${'\na@example.com'.repeat(20_001)}`],
  [
    'too_many_rows',
    'a far longer file before parsing it',
    `Email${'\na@b.example'.repeat(21_000)}\n"`,
  ],
  ['several_sheets', 'two staff sheets', await writeWorkbook(SHEET, SHEET)],
  ['unreadable_file', 'a truncated workbook', (await writeWorkbook(SHEET)).subarray(0, 300)],
];

describe('parseStaffFile', () => {
  for (const [description, content] of Object.entries(ordinaryFiles)) {
    it(`reads ${description}`, async () => {
      const { records } = await parseContent(content);

      const people = records.map(({ fields, balances, issues }) => [
        fields.email,
        fields.fullName,
        fields.hireDate,
        balances[0]?.amount,
        ...issues,
      ]);
      assert.deepEqual(people, EXPECTED_PEOPLE);
    });
  }

  for (const [code, description, content] of refusedFiles) {
    it(`refuses ${description} with ${code}`, () =>
      assert.rejects(parseContent(content), { code }));
  }

  it('numbers CSV rows as a spreadsheet does, with empty rows and multi-line cells', async () => {
    const { records } = await parseContent(`Staff\n\n${HEADER}\na@example.com,"A\nB"\n${LINES[2]}`);
    assert.deepEqual([records[0].row, records[1].row], [4, 5]);
  });

  it('does not count the lines of a cell toward the row limit', async () => {
    const note = 'b@example.com\n'.repeat(21_000);
    const { records } = await parseContent(`Email,Note\na@example.com,"${note}"`);
    assert.equal(records.length, 1);
  });

  it('counts the empty rows of a workbook', async () => {
    const { records } = await parseContent(await writeWorkbook(SHEET));
    assert.deepEqual([records[0].row, records[1].row], [3, 5]);
  });
});
