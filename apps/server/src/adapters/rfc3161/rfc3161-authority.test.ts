import { expect, it } from 'vitest';
import { startLocalHttpServer } from '../../../test/local-http-server';
import { startLocalTimestampAuthority } from '../../../test/local-timestamp-authority';
import { createRfc3161Authority } from './rfc3161-authority';

const SHA256 = 'ab'.repeat(32);

async function fetchWithFixedAnswer(answer) {
  const { url } = await startLocalHttpServer((_request, response) => response.end(answer));
  return createRfc3161Authority(url).fetchTimestamp(SHA256);
}

it('refuses the answer to an earlier request', async () => {
  const earlierAnswer = await createRfc3161Authority((await startLocalTimestampAuthority()).url).fetchTimestamp(SHA256);

  await expect(fetchWithFixedAnswer(earlierAnswer)).rejects.toThrow('does not match');
});

it('throws for the status "rejection"', async () => {
  await expect(fetchWithFixedAnswer(Buffer.from('30053003020102', 'hex'))).rejects.toThrow('PKIStatus 2');
});

it('throws for an empty answer', async () => {
  await expect(fetchWithFixedAnswer('')).rejects.toThrow();
});
