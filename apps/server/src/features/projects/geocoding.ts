import { ApiError, type Position, type UpdateProjectInput } from '@project-documentation/domain';
import type { Services } from '../../services';

export async function fetchAddressPosition({ geocoder, logger }: Services, address: string): Promise<Position | null> {
  if (!geocoder) throw new ApiError('geocoder_not_configured', 'GEOCODER_URL is not set');
  try {
    return await geocoder.fetchPosition(address);
  } catch (error) {
    logger.warn({ error }, 'geocoding failed');
    throw new ApiError('service_unavailable', 'the geocoder failed');
  }
}

/** Returns null when the input has its own position or no address. A failure never blocks saving the project. */
export async function fetchMissingPosition(services: Services, input: UpdateProjectInput): Promise<Position | null> {
  if (!input.address || typeof input.lat === 'number') return null;
  return fetchAddressPosition(services, input.address).catch(() => null);
}
