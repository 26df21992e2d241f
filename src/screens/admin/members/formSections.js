import { BenefitsFields, HoursFields, PayFields, ProfileFields } from './MemberFields';

/** `defaultValues` names the fields of a section, with their values for a new member. */
export const FORM_SECTIONS = {
  profile: {
    Fields: ProfileFields,
    defaultValues: {
      fullName: '',
      email: '',
      role: 'employee',
      teamId: null,
      managerId: null,
      jobTitle: '',
      hireDate: null,
    },
  },
  hours: {
    Fields: HoursFields,
    defaultValues: { workingWeekdays: [1, 2, 3, 4, 5], hoursPerDay: 8 },
  },
  pay: {
    Fields: PayFields,
    defaultValues: {
      payType: 'hourly',
      hourlyRate: null,
      annualSalary: null,
      taxRatePct: null,
      disabilityRatePct: null,
      bankRefMasked: '',
    },
  },
  benefits: {
    Fields: BenefitsFields,
    defaultValues: { insurancePlan: '', insurancePolicyNo: '', benefits: [], privileges: [] },
  },
};

/** Omits the amount of the other pay type, whose field is not shown. */
export function buildMemberInput(values) {
  return { ...values, [values.payType === 'hourly' ? 'annualSalary' : 'hourlyRate']: undefined };
}

/** Omits the fields that still equal `initialValues`, so that a save keeps a concurrent edit to them. */
export function buildMemberChanges(values, initialValues) {
  const isChanged = ([name, value]) =>
    JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(Object.entries(buildMemberInput(values)).filter(isChanged));
}
