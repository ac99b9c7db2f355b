import { ApiError, createValidationError } from '@project-documentation/domain';

/** Gives no detail of the target. */
export function createNoAccessError(): ApiError {
  return new ApiError('no_access', 'the credential lacks the required access');
}

export function createUnknownReferenceError(field: string, id: string): ApiError {
  return createValidationError([{ field, code: 'unknown_reference', message: `${id} is not a valid target` }]);
}

export function requireRow<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${description} does not exist`);
  return row;
}

export function requireWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ApiError('limit_exceeded', `${name} ${value} exceeds the limit of ${limit}`, {
      parameters: { name, limit },
    });
  }
}
