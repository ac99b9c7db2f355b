import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@project-documentation/domain';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  buildIdParams,
  createCompany,
  createJpeg,
  createVideo,
  fetchMemo,
  generateBytes,
  GPS_EXIF,
  startOwnServer,
  uploadMemo,
  uploadProcessedMemo,
} from '../../../test';
import { createTestDirectory } from '../../../test/test-directory';
import { inspectRecording } from './inspect-recording';

async function processFile(content, fields) {
  const { admin, folder } = await createCompany();
  const memo = await uploadProcessedMemo(admin, folder, content, fields);
  return {
    memo,
    version: memo.versions[0],
    downloadFile: (route) => admin.downloadFile(route, buildIdParams(memo.versions[0])),
  };
}

function stubEnvironment(name, value) {
  vi.stubEnv(name, value);
  onTestFinished(() => vi.unstubAllEnvs());
}

describe('a photo', () => {
  it.each([
    ['getVersionThumbnail', 300, 400],
    ['getVersionPreview', 1_200, 1_600],
  ])('is upright in %s', async (routeName, width, height) => {
    const { downloadFile } = await processFile(await createJpeg({ width: 2_000, height: 1_500, orientation: 6 }));

    expect(await sharp(await downloadFile(routes[routeName])).metadata()).toMatchObject({
      format: 'jpeg',
      width,
      height,
    });
  });

  it('from a camera has its thumbnail without a job', async () => {
    const { admin, folder } = await createCompany((await startOwnServer({ settings: { processRole: 'http' } })).url);

    const { versions } = await uploadMemo(admin, folder, await createJpeg());

    expect(versions).toMatchObject([{ previewState: 'ready', width: 800, height: 600, thumbhash: expect.any(String) }]);
  });

  it('gets a thumbhash from a job without becoming unread', async () => {
    const { memo, version } = await processFile(await createJpeg({ progressive: true }));

    expect(version.thumbhash).toMatch(/^[\w+/=]{20,}$/);
    expect(memo.updatedAt).toBe(version.createdAt);
  });

  it.each([false, true])('gives the memo its position (progressive: %s)', async (progressive) => {
    const { memo } = await processFile(await createJpeg({ exif: GPS_EXIF, progressive }));

    expect(memo).toMatchObject({ lat: 48.5, lng: -9.25 });
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'taken at 23:30 without an offset keeps its day on a server in %s',
    async (timeZone) => {
      stubEnvironment('TZ', timeZone);

      const { memo, version } = await processFile(
        await createJpeg({ exif: { IFD2: { DateTimeOriginal: '2026:05:04 23:30:00' } } }),
      );

      expect([memo.autoTags[1], version.capturedAt]).toEqual(['2026-05-04', '2026-05-04T23:30:00']);
    },
  );

  it("without EXIF data takes the device's local date", async () => {
    expect((await processFile(await createJpeg(), { capturedAt: '2026-05-04T23:30:00-08:00' })).memo.captureDate).toBe(
      '2026-05-04',
    );
  });
});

describe('a video', () => {
  it('gets a poster, its size, duration and position', async () => {
    expect((await processFile(createVideo())).memo).toMatchObject({
      kind: 'video',
      lat: 48.5,
      versions: [{ width: 320, height: 240, durationSeconds: 1, previewState: 'ready' }],
    });
  });

  it('waits for a worker with ffmpeg', async () => {
    const video = createVideo();
    stubEnvironment('PATH', '');
    const { url, resources } = await startOwnServer();
    vi.unstubAllEnvs();
    const { admin, folder } = await createCompany(url);
    const memo = await uploadMemo(admin, folder, video);
    const photo = await uploadMemo(admin, folder, await createJpeg({ progressive: true }));
    const fetchState = async (target) => (await fetchMemo(admin, target)).versions[0].previewState;
    await expect.poll(() => fetchState(photo)).toBe('ready');
    expect(await fetchState(memo)).toBe('pending');

    await startOwnServer({ resources, settings: { processRole: 'worker' } });

    await expect.poll(() => fetchState(memo)).toBe('ready');
  });

  it('cannot make ffmpeg read another file', async () => {
    const directory = await createTestDirectory();
    await writeFile(path.join(directory, 'other.mp4'), createVideo());
    await writeFile(path.join(directory, 'upload'), "ffconcat version 1.0\nfile 'other.mp4'\n");

    await expect(inspectRecording(path.join(directory, 'upload'))).rejects.toThrow('not on whitelist');
  });
});

describe('a file that cannot be decoded', () => {
  async function createTruncatedJpeg() {
    const jpeg = await sharp(generateBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
      .jpeg()
      .toBuffer();
    return jpeg.subarray(0, jpeg.length / 2);
  }

  async function createOversizedJpeg() {
    const jpeg = await sharp(await createJpeg())
      .jpeg()
      .toBuffer();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(16_000, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(15_626, frameHeaderIndex + 7);
    return jpeg;
  }

  it.each([
    ['a truncated JPEG', createTruncatedJpeg],
    ['a JPEG just over 250 megapixels', createOversizedJpeg],
    ['a damaged PDF', async () => Buffer.from('%PDF-1.7\ndamaged')],
  ])('such as %s stays downloadable', async (_name, createContent) => {
    const content = await createContent();

    const { version, downloadFile } = await processFile(content);

    expect(version).toMatchObject({ previewState: 'unavailable', editRestriction: 'damaged' });
    expect((await downloadFile(routes.getVersionFile)).equals(content)).toBe(true);
  });
});
