import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { createCompany, uploadProcessedMemo } from '../../../test';

it("stores the phone's audio format with its duration, also when it ends within a frame", async () => {
  const { admin, folder } = await createCompany();
  const adts = execFileSync('ffmpeg', '-v error -f lavfi -i sine=duration=5 -c:a aac -b:a 64k -f adts -'.split(' '));

  const memo = await uploadProcessedMemo(admin, folder, adts.subarray(0, -10), { fileName: 'audio.aac' });

  expect(memo).toMatchObject({
    kind: 'audio',
    versions: [{ mimeType: 'audio/aac', durationSeconds: expect.closeTo(5, 0) }],
  });
});
