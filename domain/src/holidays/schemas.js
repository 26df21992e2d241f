import { z } from 'zod';
import { MAX_RANGE_DAYS } from '../limits.js';
import { dateSchema, nameSchema, pageQuerySchema } from '../schemas.js';

const areaCodeSchema = z.string().min(1).max(20);

export const holidaySchema = z.object({ date: dateSchema, name: nameSchema });

export const holidayBatchSchema = z.object({
  holidays: z.array(holidaySchema).min(1).max(MAX_RANGE_DAYS),
});

export const holidayQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export const regionQuerySchema = z.object({ country: areaCodeSchema.toUpperCase() });

export const suggestionQuerySchema = regionQuerySchema.extend({
  region: areaCodeSchema.optional(),
  // The years for which the data's lunar calendars are tabulated.
  year: z.coerce.number().int().min(1970).max(2075),
});
