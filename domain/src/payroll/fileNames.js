export function getPeriodFileName({ start, end, state }) {
  return `payroll-${start}-to-${end}${state === 'draft' ? '-draft' : ''}.csv`;
}

export function getPayslipFileName({ end, fullName }) {
  return `payslip-${end}-${fullName.replace(/[\s/\\]+/g, '-')}.pdf`;
}
