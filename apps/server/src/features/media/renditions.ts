import type { Readable } from 'node:stream';
import type { Services } from '../../services';
import { isHeic, readImageMetadata } from './open-image';
import { PREVIEW_SIZE, renderPhoto } from './render-image';

/** Files derived from a version's file. `shared` is the full content without its metadata. */
export const RENDITIONS = ['thumbnail', 'preview', 'shared'] as const;
type Rendition = (typeof RENDITIONS)[number];

export const getRenditionKey = (fileKey: string, rendition: Rendition): string => `${fileKey}.${rendition}`;

/** sharp works on its own threads, so only HEIC needs a task. */
export async function resizePhoto(
  { taskPool }: Services,
  input: Parameters<typeof renderPhoto>[0],
): Promise<Uint8Array> {
  return isHeic(await readImageMetadata(input.file)) ? taskPool.runTask('renderPhoto', input) : renderPhoto(input);
}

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
  return ensureRendition(services, fileKey, 'preview', async () =>
    resizePhoto(services, { file: await services.storage.readFile(fileKey), maxSize: PREVIEW_SIZE }),
  );
}

export async function renderPreview(services: Services, { fileKey }: { fileKey: string }): Promise<void> {
  const isErased = (await services.storage.getFileSize(fileKey)) === null;
  if (!isErased) await ensurePreview(services, fileKey);
}
