import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@project-documentation/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { buildIdParams, createCompany, searchTitles, uploadProcessedMemo } from '../../../test';
import { computeSha256 } from '../accounts/secrets';
import { usePdf } from './pdfium';

const readSample = (samplePath) => readFile(path.join(process.env.SAMPLES_DIRECTORY, samplePath));
const samples = JSON.parse(await readSample('manifest.json'));

/** Returns what the server reports, under the keys of the manifest. */
async function measureSample(sample) {
  const { admin, folder } = await createCompany();
  const memo = await uploadProcessedMemo(admin, folder, await readSample(sample.path), {
    fileName: `sample${path.extname(sample.path)}`,
  });
  const [version] = memo.versions;
  const file = await admin.downloadFile(routes.getVersionFile, buildIdParams(version));
  const thumbnail =
    version.previewState === 'ready' &&
    (await sharp(await admin.downloadFile(routes.getVersionThumbnail, buildIdParams(version))).metadata());
  const pdf = version.pageCount ? await usePdf(file, async ({ document }) => document) : undefined;
  const { searchTerm } = sample.expected;
  const requiresPassword = version.editRestriction === 'password';
  return {
    sha256: computeSha256(file),
    mimeType: version.mimeType,
    displayWidth: version.width,
    displayHeight: version.height,
    thumbnailRatio: thumbnail && thumbnail.height / thumbnail.width,
    captureDate: version.capturedAt && memo.captureDate,
    latitude: memo.lat,
    longitude: memo.lng,
    durationSeconds: version.durationSeconds,
    pageCount: version.pageCount,
    pageRotations: pdf?.pages.map(({ rotation }) => rotation * 90),
    formFieldCount: version.formFieldCount,
    isEncrypted: requiresPassword || pdf?.isEncrypted,
    requiresPassword,
    searchTerm: searchTerm && (await searchTitles(admin, searchTerm)).length === 1 ? searchTerm : null,
  };
}

it.each(samples)('$path gives the values of its manifest', async (sample) => {
  const { latitude, longitude, durationSeconds, displayWidth, displayHeight } = sample.expected;

  expect(await measureSample(sample)).toMatchObject({
    sha256: sample.sha256,
    mimeType: sample.mimeType,
    captureDate: null,
    ...sample.expected,
    latitude: latitude ? expect.closeTo(latitude, 4) : null,
    longitude: longitude ? expect.closeTo(longitude, 4) : null,
    ...(durationSeconds && { durationSeconds: expect.closeTo(durationSeconds, 1) }),
    ...(displayWidth && { thumbnailRatio: expect.closeTo(displayHeight / displayWidth, 1) }),
  });
});
