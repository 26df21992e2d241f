import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { formatMoney } from '@hourwell/domain/format';
import { getPayslipFileName } from '@hourwell/domain/payroll/fileNames';
import { formatPeriod } from '@hourwell/domain/payroll/periods';
import PDFDocument from 'pdfkit';
import { ConflictError } from '../../errors.js';
import { getPayslip } from './payslips.js';
import { listEarningLines, listNetLines } from './pdfLines.js';

// pdfkit's built-in fonts lack most letters outside English.
const REGULAR_FONT = fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'));
const BOLD_FONT = fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'));

const COLORS = {
  text: '#111827',
  muted: '#4B5565',
  accent: '#0F766E',
  line: '#DFE3E8',
  fill: '#F3F5F6',
};
const CELL_STYLE = { border: [0, 0, 0.5, 0], borderColor: COLORS.line, padding: [8, 8] };
const COLUMN_WIDTHS = [150, '*', 130];

const DISCLAIMER =
  'This is a statement only. Money moves outside Hourwell. Times are hours:minutes:seconds.';

function drawHeader(document, org, payslip) {
  const { fullName, jobTitle, bankRefMasked } = payslip;
  const details = [jobTitle, bankRefMasked && `Bank reference ${bankRefMasked}`].filter(Boolean);

  document.font(BOLD_FONT, 12).fillColor(COLORS.accent).text(org.name).moveDown(0.5);
  document.font(BOLD_FONT, 22).fillColor(COLORS.text).text('Payslip').moveDown(0.2);
  document.font(REGULAR_FONT, 10).fillColor(COLORS.muted).text(formatPeriod(payslip)).moveDown(2);
  document.font(BOLD_FONT, 13).fillColor(COLORS.text).text(fullName).moveDown(0.3);
  document.font(REGULAR_FONT, 10).fillColor(COLORS.muted).text(details.join(' · ')).moveDown(2);
}

function buildRow([label, detail, amount], cellStyle) {
  return [
    { text: label, ...cellStyle },
    { text: detail, ...cellStyle, textColor: COLORS.muted },
    { text: amount, ...cellStyle, align: { x: 'right' } },
  ];
}

function buildLineRow({ label, detail = '', amount, isTotal }, currency) {
  // pdfkit cuts off a cell that is taller than a page, which line breaks in a reason could cause.
  return buildRow([label, detail.replace(/\s+/g, ' '), formatMoney(amount, currency)], {
    font: { src: isTotal ? BOLD_FONT : REGULAR_FONT },
    textColor: COLORS.text,
    backgroundColor: isTotal ? COLORS.fill : undefined,
  });
}

function drawTable(document, { title, currency, lines }) {
  const headerStyle = { font: { src: BOLD_FONT, size: 9 }, textColor: COLORS.muted };
  document.font(REGULAR_FONT, 10).table({
    columnStyles: COLUMN_WIDTHS,
    defaultStyle: CELL_STYLE,
    data: [
      buildRow([title, '', currency], headerStyle),
      ...lines.map(line => buildLineRow(line, currency)),
    ],
  });
  document.moveDown(2);
}

function renderPayslip(org, payslip) {
  const { currency } = org;
  const earningLines = listEarningLines(payslip, currency);
  const netLines = listNetLines(payslip, currency);
  const document = new PDFDocument({
    size: 'A4',
    margin: 48,
    font: REGULAR_FONT,
    lang: 'en',
    info: { Title: `Payslip of ${payslip.fullName}, ${formatPeriod(payslip)}`, Author: org.name },
  });

  drawHeader(document, org, payslip);
  drawTable(document, { title: 'Earnings', currency, lines: earningLines });
  drawTable(document, { title: 'Deductions and bonus', currency, lines: netLines });
  document.font(REGULAR_FONT, 8).fillColor(COLORS.muted).text(DISCLAIMER, { lineGap: 2 });
  document.end();
  return buffer(document);
}

export async function exportPayslip(context, payslipId) {
  const payslip = await getPayslip(context, payslipId);
  if (payslip.state !== 'finalized') {
    throw new ConflictError(
      'period_not_finalized',
      `Pay period ${payslip.periodId} has state "${payslip.state}", expected "finalized".`,
    );
  }
  return {
    fileName: getPayslipFileName(payslip),
    content: await renderPayslip(context.org, payslip),
  };
}
