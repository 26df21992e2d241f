import { customType, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 as createUuidV7 } from 'uuid';

/** Version 7 ids sort by creation, which keeps indexes compact and breaks ties in order. */
export function defineIdColumn() {
  return uuid().primaryKey().$defaultFn(createUuidV7);
}

export function defineInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function defineDecimalColumn(precision, scale) {
  return numeric({ precision, scale, mode: 'number' });
}

export const defineBinaryColumn = customType({ dataType: () => 'bytea' });
