import { ApiError } from '@project-documentation/domain';

/** The server gave no usable answer: no connection, a timeout, or the page of a proxy or captive portal. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** Whether the same request may succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  return error instanceof ApiError && (error.status === 423 || error.status === 429 || error.status >= 500);
}
