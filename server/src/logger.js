import pino from 'pino';
import { unwrapQueryError } from './db/queryErrors.js';

// SQLSTATE class 22: the message quotes the value that PostgreSQL rejected.
const DATA_EXCEPTION_CODE = /^22...$/;

/** Omits query parameters, row details and rejected values, which can hold tokens, codes and pay. */
function serializeError(error) {
  const { name, code, message, stack } = unwrapQueryError(error);
  const redactValue = text =>
    DATA_EXCEPTION_CODE.test(code) ? text.replace(/".*"/s, '[redacted]') : text;
  return {
    name,
    code,
    message: redactValue(message),
    stack: redactValue(stack),
    query: error.query,
  };
}

export function createLogger(level) {
  return pino({ level, serializers: { error: serializeError } });
}
