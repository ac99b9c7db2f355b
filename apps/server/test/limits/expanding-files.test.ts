import { routes } from '@project-documentation/domain';
import { expect, it } from 'vitest';
import { buildText, sendEdit } from '../document-requests';
import { buildIdParams } from '../requests';
import { getErrorCode } from '../test-client';
import { createPdf } from '../test-files';
import { uploadMemo, waitForPreviewState } from '../upload-requests';
import { useCappedDeployment } from './capped-deployment';
import { createBilevelPng, createExpandingPdf, createInterlacedPng } from './large-files';

const { createCompany } = useCappedDeployment({ TASK_MEMORY_LIMIT_MB: '500' });

async function processFile(content) {
  const { admin, folder } = await createCompany();
  const memo = await uploadMemo(admin, folder, content);
  return { admin, memo, version: await waitForPreviewState(admin, memo) };
}

it.each([
  [12_500, 'ready'],
  [12_501, 'unavailable'],
])('gives an image of 20,000 by %i pixels the previewState %s', async (height, previewState) => {
  expect((await processFile(createBilevelPng(20_000, height))).version).toMatchObject({ previewState });
});

it.each([
  ['an image', () => createInterlacedPng(15_000)],
  ['a PDF', () => createExpandingPdf(1e9)],
])('keeps %s that expands to a gigabyte downloadable', async (_name, createContent) => {
  const content = createContent();

  const { admin, version } = await processFile(content);

  expect((await admin.downloadFile(routes.getVersionFile, buildIdParams(version))).equals(content)).toBe(true);
});

it('refuses an edit that exceeds the memory limit', async () => {
  const { admin, memo } = await processFile(createInterlacedPng(15_000));

  expect(await getErrorCode(sendEdit(admin, memo, [buildText('Mark')]))).toBe('processing_limit_exceeded');
});

it('reads a PDF of 2,000 pages', async () => {
  const { version } = await processFile(await createPdf({ pageCount: 2_000 }));

  expect(version).toMatchObject({ pageCount: 2_000, previewState: 'ready' });
});
