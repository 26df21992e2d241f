/** An error that is sent to the client as `{ error: { code, message, details } }`. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export class BadRequestError extends ApiError {
  status = 400;
}

export class UnauthorizedError extends ApiError {
  status = 401;
}

export class ForbiddenError extends ApiError {
  status = 403;
}

export class NotFoundError extends ApiError {
  status = 404;
}

export class ConflictError extends ApiError {
  status = 409;
}

export class TooLargeError extends ApiError {
  status = 413;
}

export class TooManyRequestsError extends ApiError {
  status = 429;
}

export class UnavailableError extends ApiError {
  status = 503;
}

/** `fields` holds `{ field, message, rule? }`; the app shows the string `validation.<rule>`. */
export function createInvalidInputError(fields) {
  const message = fields.map(item => `${item.field}: ${item.message}`).join('; ');
  return new BadRequestError('invalid_input', message, { fields });
}

/** Returns `record`, or throws a 404 that names `recordType` and `id`. */
export function requireRecord(record, recordType, id) {
  if (!record) {
    throw new NotFoundError('not_found', `${recordType} ${id} does not exist.`);
  }
  return record;
}
