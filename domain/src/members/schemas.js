import { z } from 'zod';
import { ROLES } from '../permissions.js';
import {
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  reasonSchema,
  searchQuerySchema,
  shortTextSchema,
  weekdaySchema,
} from '../schemas.js';

export const MEMBER_STATUSES = ['invited', 'active', 'inactive'];
export const PAY_TYPES = ['hourly', 'salaried'];

export const percentageSchema = z.number().min(0).max(100);

function maskBankReference(reference) {
  const characters = [...reference.replace(/[\s•]/g, '')];
  return characters.length === 0 ? '' : `•••• ${characters.slice(-4).join('')}`;
}

export const memberUpdateSchema = z
  .object({
    email: emailSchema,
    fullName: nameSchema,
    role: z.enum(ROLES),
    managerId: idSchema.nullable(),
    teamId: idSchema.nullable(),
    workingWeekdays: z
      .array(weekdaySchema)
      .min(1)
      .overwrite(weekdays => [...new Set(weekdays)].sort()),
    hoursPerDay: z.number().min(0.5).max(24),
    jobTitle: shortTextSchema,
    hireDate: dateSchema,
    payType: z.enum(PAY_TYPES),
    hourlyRate: z.number().min(0).max(1e8).nullable(),
    annualSalary: z.number().min(0).max(1e12).nullable(),
    taxRatePct: percentageSchema.nullable(),
    disabilityRatePct: percentageSchema.nullable(),
    insurancePlan: shortTextSchema,
    insurancePolicyNo: shortTextSchema,
    bankRefMasked: shortTextSchema.overwrite(maskBankReference),
    benefits: z.array(nameSchema).max(50),
    privileges: z.array(nameSchema).max(50),
  })
  .partial();

export const memberCreationSchema = memberUpdateSchema.extend({
  email: emailSchema,
  fullName: nameSchema,
});

export const memberSearchQuerySchema = searchQuerySchema.extend({ teamId: idSchema.optional() });

export const memberListQuerySchema = memberSearchQuerySchema.extend({
  status: z.enum(MEMBER_STATUSES).optional(),
});

export const colleagueQuerySchema = memberSearchQuerySchema.extend({
  // 'approvers' have a role that can decide requests; 'managed' are those the caller manages.
  group: z.enum(['all', 'approvers', 'managed']).default('all'),
});

export const progressNoteSchema = z.object({ text: reasonSchema });

export const teamCreationSchema = z.object({ name: nameSchema, managerId: idSchema.nullish() });
export const teamUpdateSchema = teamCreationSchema.partial();
export const teamQuerySchema = searchQuerySchema.extend({ managerId: idSchema.optional() });
