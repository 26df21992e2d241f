import {
  parseDate,
  parseHourlyRate,
  parseHoursPerDay,
  parsePayType,
  parsePercentage,
  parseRole,
  parseSalary,
  parseStatus,
  parseWeekdays,
} from './cells.js';

/**
 * The columns of a staff file, except balances. The export writes the first of `headers`, and an
 * earlier one wins when a file has several. A field without `parse` is text.
 */
export const STAFF_FIELDS = {
  email: {
    headers: [
      'Work email',
      'Work email address',
      'Company email',
      'Business email',
      'Email',
      'Email address',
      'Employee email',
      'Mail',
    ],
  },
  fullName: { headers: ['Full name', 'Employee name', 'Display name', 'Name', 'Employee'] },
  firstName: { headers: ['First name', 'Given name', 'Forename', 'First'] },
  lastName: { headers: ['Last name', 'Family name', 'Surname', 'Last'] },
  status: { headers: ['Status', 'Employee status', 'Employment status'], parse: parseStatus },
  role: { headers: ['Role', 'Access level', 'User role'], parse: parseRole },
  teamName: { headers: ['Team', 'Team name', 'Department', 'Dept'] },
  manager: {
    headers: [
      'Manager email',
      "Manager's email",
      'Supervisor email',
      'Manager',
      'Manager name',
      'Reporting manager',
      'Line manager',
      'Reports to',
      'Supervisor',
    ],
  },
  jobTitle: { headers: ['Job title', 'Position', 'Designation', 'Job', 'Title'] },
  hireDate: {
    headers: [
      'Hire date',
      'Date of hire',
      'Date hired',
      'Hired',
      'Start date',
      'Date of joining',
      'Date joining',
      'Joining date',
      'Join date',
      'Joined',
    ],
    parse: parseDate,
  },
  workingWeekdays: { headers: ['Working weekdays', 'Weekdays'], parse: parseWeekdays },
  hoursPerDay: { headers: ['Hours per day', 'Daily hours'], parse: parseHoursPerDay },
  payType: { headers: ['Pay type'], parse: parsePayType },
  hourlyRate: {
    headers: ['Hourly rate', 'Hourly pay', 'Hourly wage', 'Rate per hour'],
    parse: parseHourlyRate,
  },
  annualSalary: { headers: ['Annual salary', 'Yearly salary', 'Salary'], parse: parseSalary },
  taxRatePct: { headers: ['Tax rate %', 'Tax rate pct'], parse: parsePercentage },
  disabilityRatePct: {
    headers: ['Disability rate %', 'Disability rate pct'],
    parse: parsePercentage,
  },
  insurancePlan: { headers: ['Insurance plan'] },
  insurancePolicyNo: {
    headers: ['Insurance policy no', 'Insurance policy number', 'Policy number'],
  },
};
