import { Logger } from 'graphile-worker';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Forwards graphile-worker's messages without their metadata, which holds job payloads. */
export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message));
}
