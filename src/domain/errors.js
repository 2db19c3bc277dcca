/**
 * A failure that the user is told about. `code` selects the translated message, and `details`
 * holds the values that the message names.
 */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : 'unexpected_error';
}
