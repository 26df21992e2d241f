import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

/** Omits query parameters and row details, which can hold tokens, codes and pay. */
function serializeError(error) {
  const { name, code, message, stack } = error instanceof DrizzleQueryError ? error.cause : error;
  return { name, code, message, stack, query: error.query };
}

export function createLogger(level) {
  return pino({ level, serializers: { error: serializeError } });
}
