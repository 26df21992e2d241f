import { convertToMonthlyRate } from './rates.js';

/** The terms of a leave type that is counted and never blocked. */
export const UNTRACKED_TERMS = {
  requiresBalance: false,
  accrualDaysPerMonth: 0,
  capDays: 0,
  carryOver: true,
};

export const STARTER_LEAVE_TYPES = [
  {
    name: 'Vacation',
    paid: true,
    accrualDaysPerMonth: convertToMonthlyRate(18, 'year'),
    capDays: 25,
  },
  { name: 'Sick', paid: true, ...UNTRACKED_TERMS },
  { name: 'Unpaid', paid: false, ...UNTRACKED_TERMS },
];
