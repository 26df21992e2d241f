// Field schemas that the features' input schemas are built from.
import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PAGE_SIZE, MAX_RANGE_DAYS } from './limits.js';
import { countDates } from './time.js';

const DEFAULT_PAGE_SIZE = 50;

/**
 * Returns the options of a `refine` call. `message` is the API's technical text; the app shows the
 * string `validation.<rule>` instead. `field` attaches an object-level issue to one field.
 */
export function describeRule(rule, message, field) {
  return { error: message, params: { rule }, path: field ? [field] : [] };
}

export function createTextSchema(maxLength) {
  // PostgreSQL stores neither U+0000 nor, in JSON, an unpaired surrogate.
  const isStorable = text => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorable, describeRule('invalid_character', 'Expected valid Unicode without U+0000'));
}

/** Returns the checks for an inclusive date range held in two fields of an object. */
export function createDateRangeChecks(fromField, toField) {
  const countRangeDates = input => countDates({ from: input[fromField], to: input[toField] });
  const when = ({ issues }) => issues.length === 0;
  return [
    z.refine(input => countRangeDates(input) >= 1, {
      ...describeRule('end_before_start', `Expected a date on or after ${fromField}`, toField),
      when,
    }),
    z.refine(input => countRangeDates(input) <= MAX_RANGE_DAYS, {
      ...describeRule('range_too_long', `Expected at most ${MAX_RANGE_DAYS} days`, toField),
      when,
    }),
  ];
}

const supportedYearCheck = z.refine(
  text => text >= '1900' && text < '2200',
  describeRule('year_out_of_range', 'Expected a year from 1900 to 2199'),
);

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date({ abort: true }).check(supportedYearCheck);
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .check(supportedYearCheck)
  .transform(text => new Date(text));
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const reasonSchema = noteSchema.min(1);
export const weekdaySchema = z.int().min(0).max(6);

export const idParamsSchema = z.object({ id: idSchema });
export const memberIdParamsSchema = z.object({ memberId: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.base64url().optional(),
});

export const searchQuerySchema = pageQuerySchema.extend({ search: shortTextSchema.optional() });

export const dateRangeQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .check(...createDateRangeChecks('from', 'to'));

export const memberRangeQuerySchema = dateRangeQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  memberId: idSchema.optional(),
});

export const REQUEST_STATES = ['pending', 'approved', 'denied', 'cancelled'];

export const decisionSchema = z.object({
  decision: z.enum(['approved', 'denied']),
  comment: noteSchema.default(''),
});
