import { createApiClient } from '@project-documentation/api-client';
import type { User } from '@project-documentation/domain';
import type { CoreDependencies } from '../adapters/app-dependencies';
import { openDatabase, type Database } from '../database/database';
import { startPushRegistration } from '../features/push/push-registration';
import { startWidgetUpdates } from '../features/widgets/widget-updates';
import { createFileCache, type FileCache } from '../files/file-cache';
import { createOfflineDownloads, type OfflineDownloads } from '../files/offline-downloads';
import { createPendingEntryList } from '../outbox/pending-entries';
import { createSyncLoop, type SyncLoop } from '../sync/sync-loop';
import { startSyncTriggers } from '../sync/sync-triggers';
import { startBackgroundExecution } from '../uploads/background-execution';
import { recoverCaptures } from '../uploads/captures';
import { deleteOrphanedFiles } from '../uploads/delete-orphaned-files';
import { createUploadQueue, type UploadQueue } from '../uploads/upload-queue';
import type { AccountContext } from './account-context';
import type { SettingsStore } from './settings';
import { createTokenStore } from './token-storage';

/** What the app needs to open without a connection. */
export interface CachedSession {
  serverUrl: string;
  /** As it was at sign-in. The manifest has the current values. */
  user: User;
}

export interface Account extends AccountContext, CachedSession {
  sync: SyncLoop;
  uploads: UploadQueue;
  fileCache: FileCache;
  offlineDownloads: OfflineDownloads;
  close: () => Promise<void>;
}

interface AccountOptions extends CachedSession {
  dependencies: CoreDependencies;
  settings: SettingsStore;
  onSessionEnd: () => void;
}

export async function openAccountDatabase(dependencies: CoreDependencies, userId: string): Promise<Database> {
  return openDatabase(await dependencies.openSqliteConnection(`${userId}.db`));
}

/** Opens the user's database and starts sync and uploads. It makes no request that it waits for. */
export async function openAccount({
  user,
  serverUrl,
  dependencies,
  settings,
  onSessionEnd,
}: AccountOptions): Promise<Account> {
  const database = await openAccountDatabase(dependencies, user.id);
  const tokenStore = createTokenStore(dependencies.secureStorage, onSessionEnd);
  const client = createApiClient({ baseUrl: serverUrl, fetch: dependencies.fetch, tokenStore });
  const listPendingEntries = createPendingEntryList(database);
  const context: AccountContext = { userId: user.id, client, database, dependencies, settings, listPendingEntries };
  await recoverCaptures(context);
  await deleteOrphanedFiles(context).catch(dependencies.reportError);

  const sync = createSyncLoop(context);
  const uploads = createUploadQueue(context, sync);
  const fileCache = createFileCache(context);
  const offlineDownloads = createOfflineDownloads(context, sync, fileCache);
  const stopFunctions = [
    startSyncTriggers(context, sync),
    startBackgroundExecution(context, sync, uploads),
    startPushRegistration(context, sync),
    startWidgetUpdates(context),
    offlineDownloads.stop,
    fileCache.stop,
    uploads.stop,
    sync.stop,
    tokenStore.close,
  ];

  function closeAccount(): Promise<void> {
    stopFunctions.forEach((stop) => stop());
    return database.close();
  }

  return { ...context, user, serverUrl, sync, uploads, fileCache, offlineDownloads, close: closeAccount };
}
