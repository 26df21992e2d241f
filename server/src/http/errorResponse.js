import { MAX_JSON_BYTES } from '@hourwell/domain/limits';
import { listFieldIssues } from '@hourwell/domain/validation';
import { ZodError } from 'zod';
import { isConnectionError, unwrapQueryError } from '../db/queryErrors.js';
import {
  ApiError,
  BadRequestError,
  NotFoundError,
  TooLargeError,
  UnavailableError,
  createInvalidInputError,
} from '../errors.js';

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return createInvalidInputError(listFieldIssues(error));
  }
  if (error.type === 'entity.too.large') {
    return new TooLargeError('too_large', 'The JSON body exceeds the limit of 1 MB.', {
      maxBytes: MAX_JSON_BYTES,
    });
  }
  // Express, its body parser and its file sender set `status` on client errors.
  if (error.status === 404) {
    return new NotFoundError('not_found', 'The file does not exist. Run "npm run build:web".');
  }
  if (error.status >= 400 && error.status < 500) {
    return new BadRequestError('malformed_request', error.message);
  }
  if (isConnectionError(error)) {
    return new UnavailableError('database_unavailable', 'The database is unreachable.');
  }
  return { status: 500, code: 'internal_error', message: 'Internal server error.', details: {} };
}

export function sendError(error, req, res, next) {
  if (res.headersSent) {
    // Express closes the connection and prints the error.
    next(unwrapQueryError(error));
    return;
  }

  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) {
    req.context.logger.error({ error }, 'Request failed');
  }
  if (details.retryAfterSeconds) {
    res.set('Retry-After', details.retryAfterSeconds);
  }
  res.status(status).json({ error: { code, message, details } });
}
