import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, and the SQLSTATE codes for connection failure, shutdown and too many clients.
const CONNECTION_ERROR_CODE = /^(E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)|08|57P|53300)/;
// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when|not queryable|Query read timeout/;

/** Removes Drizzle's wrapper, whose message lists the query's parameters. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConnectionError(error) {
  const { code, message, syscall } = unwrapQueryError(error);
  return (
    syscall === 'connect' ||
    CONNECTION_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}
