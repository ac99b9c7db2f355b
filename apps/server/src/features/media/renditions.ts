import { availableParallelism } from 'node:os';
import type { Readable } from 'node:stream';
import pLimit from 'p-limit';
import type { Services } from '../../services';
import { isBaselineJpeg, readImageMetadata } from './open-image';
import { PREVIEW_SIZE, renderPhoto } from './render-image';

/** Files derived from a version's file. `shared` is the full content without its metadata. */
export const RENDITIONS = ['thumbnail', 'preview', 'shared'] as const;
type Rendition = (typeof RENDITIONS)[number];

export const getRenditionKey = (fileKey: string, rendition: Rendition): string => `${fileKey}.${rendition}`;

/** Decoding shares its threads with file access and token checks, so many requests for previews must not take them all. */
const limitConcurrency = pLimit(availableParallelism());
const pendingWritesByKey = new Map<string, Promise<void>>();

/** Returns the rendition's key. It is rendered on first use, once for all concurrent callers in this process. */
export async function ensureRendition(
  { storage }: Services,
  fileKey: string,
  rendition: Rendition,
  renderContent: () => Promise<Uint8Array | Readable>,
): Promise<string> {
  const key = getRenditionKey(fileKey, rendition);
  if ((await storage.getFileSize(key)) !== null) return key;
  if (!pendingWritesByKey.has(key)) {
    const write = renderContent().then((content) => storage.writeFile(key, content));
    pendingWritesByKey.set(
      key,
      write.finally(() => pendingWritesByKey.delete(key)),
    );
  }
  await pendingWritesByKey.get(key);
  return key;
}

/** For a version whose previewState is `ready`. Only a photo's preview can still be missing then. */
export function ensurePreview(services: Services, fileKey: string): Promise<string> {
  return ensureRendition(services, fileKey, 'preview', () =>
    services.storage.useLocalPath(fileKey, async (file) => {
      const input = { file, maxSize: PREVIEW_SIZE };
      if (!isBaselineJpeg(await readImageMetadata(file))) return services.taskPool.runTask('renderPhoto', input);
      return limitConcurrency(() => renderPhoto(input));
    }),
  );
}

export async function renderPreview(services: Services, { fileKey }: { fileKey: string }): Promise<void> {
  const isErased = (await services.storage.getFileSize(fileKey)) === null;
  if (!isErased) await ensurePreview(services, fileKey);
}
