import { expect, it } from 'vitest';
import { startLocalHttpServer } from '../../../test/local-http-server';
import { createNominatimGeocoder } from './nominatim-geocoder';

async function createGeocoder(status, results, path = '') {
  const { url, requests } = await startLocalHttpServer((_request, response) =>
    response.writeHead(status).end(JSON.stringify(results)),
  );
  return { requests, geocoder: createNominatimGeocoder(url + path, 'https://docs.example.com') };
}

it('converts the coordinates, which Nominatim sends as text', async () => {
  const { geocoder } = await createGeocoder(200, [{ lat: '48.7758', lon: '9.1829' }]);

  expect(await geocoder.fetchPosition('Stuttgart')).toEqual({ lat: 48.7758, lng: 9.1829 });
});

it.each(['/v1?key=k', '/v1/?key=k', '/v1/search?key=k'])(
  'sends an encoded, identified request for the base %s',
  async (path) => {
    const { geocoder, requests } = await createGeocoder(200, [], path);

    await geocoder.fetchPosition('A&B 1');

    expect(requests).toMatchObject([
      {
        url: '/v1/search?key=k&q=A%26B+1&format=json&limit=1',
        headers: { 'user-agent': expect.stringContaining('docs.example.com') },
      },
    ]);
  },
);

it('returns null for an unknown address', async () => {
  expect(await (await createGeocoder(200, [])).geocoder.fetchPosition('Nowhere')).toBeNull();
});

it('throws when the service refuses', async () => {
  await expect((await createGeocoder(429, {})).geocoder.fetchPosition('Stuttgart')).rejects.toThrow('429');
});
