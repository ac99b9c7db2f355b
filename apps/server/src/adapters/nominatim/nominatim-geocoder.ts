import { setTimeout as sleep } from 'node:timers/promises';
import { latitudeSchema, longitudeSchema } from '@project-documentation/domain';
import { z } from 'zod';
import type { Geocoder } from '../geocoder';

const TIMEOUT_MS = 4_000;
/** The usage policy of the public instance allows one request per second and requires an identifying User-Agent. */
const REQUEST_INTERVAL_MS = 1_000;

const resultsSchema = z.array(
  z.object({ lat: z.coerce.number().pipe(latitudeSchema), lon: z.coerce.number().pipe(longitudeSchema) }),
);

/** baseUrl may end in `/search`, and its query string (such as a provider's key) is kept. */
export function createNominatimGeocoder(baseUrl: string, publicUrl: string): Geocoder {
  let nextRequestAtMs = 0;

  return {
    async fetchPosition(address) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const delayMs = Math.max(nextRequestAtMs - Date.now(), 0);
      if (delayMs >= TIMEOUT_MS) throw new Error(`the request would wait ${delayMs} ms for the rate limit`);
      nextRequestAtMs = Date.now() + delayMs + REQUEST_INTERVAL_MS;
      await sleep(delayMs);

      const url = new URL(baseUrl);
      url.pathname = url.pathname.replace(/(\/search)?\/?$/, '/search');
      for (const [name, value] of Object.entries({ q: address, format: 'json', limit: '1' }))
        url.searchParams.set(name, value);
      const response = await fetch(url, { signal, headers: { 'user-agent': `Project-Documentation (${publicUrl})` } });
      if (!response.ok) throw new Error(`the geocoder answered with status ${response.status}`);
      const [result] = resultsSchema.parse(await response.json());
      return result ? { lat: result.lat, lng: result.lon } : null;
    },
  };
}
