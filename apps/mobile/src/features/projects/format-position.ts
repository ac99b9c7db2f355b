import type { Position } from '@project-documentation/domain';

/** Decimal degrees to about a metre, in the notation that map apps accept. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
