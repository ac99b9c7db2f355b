import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { buildIdParams, createCompany, createTestClient, generateBytes, server, uploadMemo } from '../../../test';

const content = generateBytes(100_000);

describe('a download', () => {
  async function fetchStoredFile(headers, bytes = content, fileName = 'file.bin') {
    const { admin, folder } = await createCompany();
    const { versions } = await uploadMemo(admin, folder, bytes, { fileName });
    const fetchAgain = (nextHeaders, client = admin) =>
      client.fetchFile(routes.getVersionFile, buildIdParams(versions[0]), nextHeaders);
    return { response: await fetchAgain(headers), fetchAgain };
  }

  it('returns a byte range', async () => {
    const { response } = await fetchStoredFile({ range: 'bytes=10-19' });

    expect(response.headers.get('content-range')).toBe('bytes 10-19/100000');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(10, 20));
  });

  it('answers 416 for a range past the end', async () => {
    expect((await fetchStoredFile({ range: 'bytes=100000-' })).response.status).toBe(416);
  });

  it('answers 304 for a matching ETag', async () => {
    const { response, fetchAgain } = await fetchStoredFile();

    expect((await fetchAgain({ 'if-none-match': response.headers.get('etag') })).status).toBe(304);
  });

  it('checks the credential before the ETag', async () => {
    const { response, fetchAgain } = await fetchStoredFile();

    expect(
      (await fetchAgain({ 'if-none-match': response.headers.get('etag') }, createTestClient(server.url))).status,
    ).toBe(401);
  });

  it.each([
    ['page.html', '<!doctype html><script>alert(1)</script>'],
    ['image.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
  ])('sends %s as a sandboxed attachment', async (fileName, text) => {
    const { response } = await fetchStoredFile({}, Buffer.from(text), fileName);

    expect(response.headers.get('content-disposition')).toMatch(/^attachment/);
    expect(response.headers.get('content-security-policy')).toContain('sandbox');
  });

  it('encodes a file name with a line break and umlauts', async () => {
    const { response } = await fetchStoredFile({}, content, 'Grüße\nSet-Cookie: a.bin');

    expect(response.headers.get('content-disposition')).toContain("UTF-8''Gr%C3%BC%C3%9Fe%0ASet-Cookie");
  });
});
