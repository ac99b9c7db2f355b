import type { Position } from '@project-documentation/domain';

export interface Geocoder {
  /** Returns null for an unknown address, and throws when the service fails. */
  fetchPosition(address: string): Promise<Position | null>;
}
