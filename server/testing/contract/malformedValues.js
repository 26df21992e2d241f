import { dateSchema, idSchema, instantSchema } from '@hourwell/domain/schemas';

function listTypeErrors({ location, value }) {
  if (location === 'params') {
    return [];
  }
  if (location === 'body') {
    return [['has the wrong type', typeof value === 'string' ? 1 : 'text']];
  }
  return [['is repeated', [value, value]]];
}

function listValueErrors({ value }) {
  if (typeof value === 'number') {
    return [['is 1e300', 1e300]];
  }
  if (idSchema.safeParse(value).success) {
    return [['is not a UUID', '42']];
  }
  if (dateSchema.safeParse(value).success) {
    return [['is 30 February', '2026-02-30']];
  }
  if (instantSchema.safeParse(value).success) {
    return [['is in the year 0', '0000-01-01T09:00:00Z']];
  }
  return typeof value === 'string' ? [['contains U+0000', `${value}\0`]] : [];
}

/** Returns `[description, value]` pairs, chosen by the location and the valid value of `field`. */
export function listMalformedValues(field) {
  return [...listTypeErrors(field), ...listValueErrors(field)];
}
