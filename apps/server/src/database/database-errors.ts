import { ApiError } from '@project-documentation/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
/** Connection exception, transaction rollback, insufficient resources and operator intervention. */
const TRANSIENT_ERROR_CLASSES = ['08', '40', '53', '57'];

/** Drizzle's wrapper has the query's parameters in its message, so only its cause may be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the refusal that a database error stands for, or null for an unexpected error. */
export function translateDatabaseError(error: unknown): ApiError | null {
  const cause = unwrapQueryError(error);
  const unavailableError = new ApiError('service_unavailable', 'the database is unavailable');
  if (!(cause instanceof pg.DatabaseError)) return error instanceof DrizzleQueryError ? unavailableError : null;

  if (cause.constraint === 'users_email_unique') return new ApiError('email_taken', 'email belongs to an account');
  if (cause.constraint === 'projects_external_id')
    return new ApiError('external_id_taken', 'externalId belongs to another project');
  if (cause.code === UNIQUE_VIOLATION) return new ApiError('id_conflict', 'id belongs to an existing resource');
  if (cause.code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found', 'a referenced resource does not exist');
  return TRANSIENT_ERROR_CLASSES.includes(cause.code?.slice(0, 2) ?? '') ? unavailableError : null;
}
