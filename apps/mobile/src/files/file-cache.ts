import { buildRouteUrl, NetworkError } from '@project-documentation/api-client';
import { ApiError, routes, splitFileName } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { createWorker } from '../concurrency/worker';
import { upsertRows } from '../database/batch-statements';
import { cachedFiles, uploadJobs } from '../database/schema';
import { getAccountDirectory, type AccountContext } from '../runtime/account-context';
import { evictFiles } from './evict-files';

/** Recording every use would turn scrolling through thumbnails into a stream of writes. */
const LAST_USE_PRECISION_MS = 60 * 60_000;

const ROUTES_BY_VARIANT = {
  thumbnail: routes.getVersionThumbnail,
  preview: routes.getVersionPreview,
  file: routes.getVersionFile,
  planExcerpt: routes.getPlanExcerpt,
};

export type FileVariant = keyof typeof ROUTES_BY_VARIANT;

export interface VersionReference {
  id: string;
  memoId: string;
  fileName: string;
  /** Only for a plan excerpt, whose id is that of the pinned memo: it changes whenever the image does. */
  revision?: string;
}

export interface FileCache {
  /** Returns the path of the file if it is on the device, as a download or as this device's own upload. */
  findFile: (version: VersionReference, variant: FileVariant) => Promise<string | null>;
  /** Like findFile, but downloads a missing file. */
  fetchFile: (version: VersionReference, variant: FileVariant) => Promise<string>;
  /** Keeps a memo's files, also if it leaves the device, until the returned function is called. */
  retainFiles: (memoId: string) => () => void;
  waitUntilIdle: () => Promise<void>;
  stop: () => void;
}

export function getCachePath(userId: string, version: VersionReference, variant: FileVariant): string {
  // iOS players and the share sheet derive the type from the extension.
  const extension = variant === 'file' ? splitFileName(version.fileName).extension || 'bin' : 'jpg';
  return `${getAccountDirectory(userId, 'cache')}/${version.id}-${version.revision ?? variant}.${extension}`;
}

export function createFileCache(context: AccountContext): FileCache {
  const { client, database, settings, userId } = context;
  const { clock, fileSystem, reportError } = context.dependencies;
  const pendingFetches = new Map<string, Promise<string>>();
  const retainedMemoIds: string[] = [];

  const evictionWorker = createWorker({
    runStep: () => evictFiles(context, settings.getState().cacheLimitBytes, retainedMemoIds),
    onError: reportError,
  });
  const unsubscribeFromDatabase = database.subscribe(
    (topics) => (topics.has('cachedFiles') || topics.has('offlineProjects')) && evictionWorker.wake(),
  );
  const unsubscribeFromSettings = settings.subscribe(evictionWorker.wake);
  evictionWorker.wake();

  const getSizeBytes = (path: string): Promise<number | null> => fileSystem.getSizeBytes(fileSystem.getUri(path));

  async function findFile(version: VersionReference, variant: FileVariant): Promise<string | null> {
    if (variant === 'file') {
      const [job] = await database.select().from(uploadJobs).where(eq(uploadJobs.id, version.id));
      if (job) return job.localUri;
    }
    const path = getCachePath(userId, version, variant);
    const [row] = await database.select().from(cachedFiles).where(eq(cachedFiles.path, path));
    if (!row || (await getSizeBytes(path)) !== row.sizeBytes) return null;
    const lastUsedAt = clock.getTime();
    if (Math.abs(lastUsedAt - row.lastUsedAt) > LAST_USE_PRECISION_MS) {
      await database.runTransaction((transaction) => upsertRows(transaction, cachedFiles, [{ ...row, lastUsedAt }]));
    }
    return path;
  }

  async function downloadFile(url: string, path: string): Promise<void> {
    const sendRequest = (accessToken: string): Promise<number> =>
      fileSystem
        .downloadFile({ url, path, headers: { Authorization: `Bearer ${accessToken}` } })
        .catch((cause: unknown) => {
          throw new NetworkError(`GET ${url} failed: ${String(cause)}`, { cause });
        });
    let status = await sendRequest(await client.getAccessToken());
    if (status === 401) status = await sendRequest(await client.refreshAccessToken());
    if (status === 200) return;
    const detail = `GET ${url} returned status ${status}`;
    if (status === 403) throw new ApiError('no_access', detail);
    throw new ApiError(status === 404 || status === 410 ? 'not_found' : 'service_unavailable', detail);
  }

  async function storeFile(version: VersionReference, variant: FileVariant, path: string): Promise<string> {
    try {
      await downloadFile(
        buildRouteUrl(client.baseUrl, ROUTES_BY_VARIANT[variant], { params: { id: version.id } }),
        path,
      );
      const row = {
        path,
        memoId: version.memoId,
        sizeBytes: (await getSizeBytes(path)) ?? 0,
        lastUsedAt: clock.getTime(),
      };
      await database.runTransaction(async (transaction) => {
        await upsertRows(transaction, cachedFiles, [row]);
        transaction.markChanged('cachedFiles');
      });
      return path;
    } catch (error) {
      await fileSystem.deletePath(path);
      throw error;
    }
  }

  return {
    findFile,
    fetchFile(version, variant) {
      const path = getCachePath(userId, version, variant);
      const pendingFetch =
        pendingFetches.get(path) ??
        findFile(version, variant)
          .then((existingPath) => existingPath ?? storeFile(version, variant, path))
          .finally(() => pendingFetches.delete(path));
      pendingFetches.set(path, pendingFetch);
      return pendingFetch;
    },
    retainFiles(memoId) {
      retainedMemoIds.push(memoId);
      return () => {
        retainedMemoIds.splice(retainedMemoIds.indexOf(memoId), 1);
        evictionWorker.wake();
      };
    },
    waitUntilIdle: evictionWorker.waitUntilIdle,
    stop() {
      unsubscribeFromDatabase();
      unsubscribeFromSettings();
      evictionWorker.stop();
    },
  };
}
