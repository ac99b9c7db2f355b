import { ERROR_STATUS_BY_CODE, type ErrorCode } from './error-codes';
import type { FieldError, Problem } from './problem';

/** A refusal by the server. The server throws it, and the API client rebuilds it from the problem response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly errors: FieldError[];
  readonly parameters: NonNullable<Problem['parameters']>;

  constructor(
    code: ErrorCode,
    detail: string,
    options: Partial<Pick<Problem, 'status' | 'errors' | 'parameters'>> = {},
  ) {
    super(detail);
    this.code = code;
    this.status = options.status ?? ERROR_STATUS_BY_CODE[code];
    this.errors = options.errors ?? [];
    this.parameters = options.parameters ?? {};
  }
}

export function createValidationError(errors: FieldError[]): ApiError {
  const detail = errors.map((error) => `${error.field}: ${error.message}`).join('; ');
  return new ApiError('validation_failed', detail, { errors });
}
