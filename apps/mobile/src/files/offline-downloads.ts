import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWorker } from '../concurrency/worker';
import { splitIntoBatches } from '../database/batch-statements';
import { cachedFiles, memos, offlineProjects } from '../database/schema';
import type { MemoCard } from '../memos/displayed-memo';
import type { AccountContext } from '../runtime/account-context';
import type { SyncLoop } from '../sync/sync-loop';
import { getCachePath, type FileCache, type FileVariant, type VersionReference } from './file-cache';
import { DeviceFullError, requireFreeSpace } from './free-space';
import { getPlanExcerptReference } from './plan-excerpt';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** Downloads leave this much space for captures. */
const CAPTURE_RESERVE_BYTES = 500_000_000;

interface OfflineProgress {
  state: 'downloading' | 'complete' | 'incomplete' | 'deviceFull';
  fileCount: number;
  storedCount: number;
  storedBytes: number;
}

export interface OfflineDownloads {
  /** By project id. */
  store: StoreApi<Record<string, OfflineProgress>>;
  waitUntilIdle: () => Promise<void>;
  stop: () => void;
}

interface OfflineFile {
  version: VersionReference;
  variant: FileVariant;
}

export function setAvailableOffline(
  { database }: AccountContext,
  projectId: string,
  isAvailable: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (isAvailable) await transaction.insert(offlineProjects).values({ projectId }).onConflictDoNothing();
    else await transaction.delete(offlineProjects).where(eq(offlineProjects.projectId, projectId));
    transaction.markChanged('offlineProjects');
  });
}

/** Previews, and of a plan or form the file that the viewer opens. */
function listOfflineFiles({
  id: memoId,
  currentVersion,
  previewVersionId,
  sourceVersionId,
  hasPendingChanges,
}: MemoCard): OfflineFile[] {
  if (!currentVersion) return [];
  const getFile = (id: string, variant: FileVariant): OfflineFile => ({
    version: { id, memoId, fileName: currentVersion.fileName },
    variant,
  });
  const previews = previewVersionId
    ? [getFile(previewVersionId, 'thumbnail'), getFile(previewVersionId, 'preview')]
    : [];
  const documentId = sourceVersionId ?? (hasPendingChanges ? null : currentVersion.id);
  return documentId && currentVersion.mimeType === 'application/pdf'
    ? [getFile(documentId, 'file'), ...previews]
    : previews;
}

/** A plan without a preview cannot be rendered, so it has no excerpts either. */
function listPlanExcerpts(cards: MemoCard[]): OfflineFile[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  return cards.flatMap((card) => {
    const plan = card.pin && cardsById.get(card.pin.planMemoId);
    const version = plan?.previewVersionId ? getPlanExcerptReference(card, plan) : null;
    return version ? { version, variant: 'planExcerpt' } : [];
  });
}

export function createOfflineDownloads(
  context: AccountContext,
  sync: SyncLoop,
  fileCache: FileCache,
): OfflineDownloads {
  const { database, userId } = context;
  const { fileSystem, reportError } = context.dependencies;
  const store = createStore<Record<string, OfflineProgress>>(() => ({}));
  const worker = createWorker({ runStep: downloadProjects, onError: reportError });
  const completeProjectIds = new Set<string>();

  async function downloadProjects(): Promise<boolean> {
    for (const { projectId } of await database.select().from(offlineProjects)) {
      if (completeProjectIds.has(projectId)) continue;
      // Added first, so that a change during the download removes it again.
      completeProjectIds.add(projectId);
      if ((await downloadProject(projectId)) !== 'complete') completeProjectIds.delete(projectId);
    }
    return false;
  }

  async function downloadProject(projectId: string): Promise<OfflineProgress['state']> {
    const isInProject = eq(memos.projectId, projectId);
    const cardRows = await database.select({ card: memos.card }).from(memos).where(isInProject);
    const cards = cardRows.map(({ card }) => card);
    const storedRows = await database
      .select({ path: cachedFiles.path, sizeBytes: cachedFiles.sizeBytes })
      .from(memos)
      .innerJoin(cachedFiles, eq(cachedFiles.memoId, memos.id))
      .where(isInProject);
    const storedPaths = new Set(storedRows.map(({ path }) => path));
    const files = [...cards.flatMap(listOfflineFiles), ...listPlanExcerpts(cards)];
    const missingFiles = files.filter(
      ({ version, variant }) => !storedPaths.has(getCachePath(userId, version, variant)),
    );

    let storedCount = files.length - missingFiles.length;
    let storedBytes = storedRows.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    function publishState(state: OfflineProgress['state']): OfflineProgress['state'] {
      store.setState({ [projectId]: { state, fileCount: files.length, storedCount, storedBytes } });
      return state;
    }
    async function downloadFile({ version, variant }: OfflineFile): Promise<void> {
      await requireFreeSpace(context, CAPTURE_RESERVE_BYTES);
      const sizeBytes = await fileSystem.getSizeBytes(fileSystem.getUri(await fileCache.fetchFile(version, variant)));
      storedBytes += sizeBytes ?? 0;
      storedCount++;
    }

    for (const batch of splitIntoBatches(missingFiles, CONCURRENT_DOWNLOAD_COUNT)) {
      const isStillSelected = await database.$count(offlineProjects, eq(offlineProjects.projectId, projectId));
      if (!isStillSelected || sync.status.getState().isOffline) break;
      publishState('downloading');
      const results = await Promise.allSettled(batch.map(downloadFile));
      if (results.some((result) => result.status === 'rejected' && result.reason instanceof DeviceFullError)) {
        return publishState('deviceFull');
      }
    }
    return publishState(storedCount === files.length ? 'complete' : 'incomplete');
  }

  const unsubscribeFromSync = sync.status.subscribe(({ isSyncing }) => !isSyncing && worker.wake());
  const unsubscribeFromDatabase = database.subscribe((topics) => {
    for (const projectId of completeProjectIds) {
      if (topics.has('offlineProjects') || topics.has(`projectMemos:${projectId}`))
        completeProjectIds.delete(projectId);
    }
    if (topics.has('offlineProjects')) worker.wake();
  });

  return {
    store,
    waitUntilIdle: worker.waitUntilIdle,
    stop() {
      unsubscribeFromSync();
      unsubscribeFromDatabase();
      worker.stop();
    },
  };
}
