import { eq } from 'drizzle-orm';
import { isOneOf } from '../database/batch-statements';
import type { Reader } from '../database/database';
import { favorites, folders, projectFeeds, projects } from '../database/schema';
import { listSendableEntries } from '../outbox/entry-order';
import type { AccountContext } from '../runtime/account-context';
import { pushEntries } from './push-entries';
import { pullManifest } from './store-manifest';
import { pullProjectPage } from './store-project-page';
import { pullUserState } from './store-user-state';

export const MANIFEST_FEED = 'manifest';
export const USER_STATE_FEED = 'userState';

export interface SyncDemand {
  /** MANIFEST_FEED, USER_STATE_FEED and project ids. */
  outdatedFeeds: Set<string>;
  openProjectId: string | null;
}

export interface SyncTask {
  /** Tasks with the same key share one backoff. */
  key: string;
  run: () => Promise<void>;
}

/** Returns everything that there is to do, the most urgent first. */
export async function listSyncTasks(context: AccountContext, demand: SyncDemand): Promise<SyncTask[]> {
  const { outdatedFeeds } = demand;

  /** `pull` returns the feeds that are outdated afterwards. */
  function listPullTasks(feed: string, pull: () => Promise<string[] | void>): SyncTask[] {
    async function runPull(): Promise<void> {
      // Removed before the request, so that an event during the request causes another pull.
      outdatedFeeds.delete(feed);
      try {
        (await pull())?.forEach((outdatedFeed) => outdatedFeeds.add(outdatedFeed));
      } catch (error) {
        outdatedFeeds.add(feed);
        throw error;
      }
    }
    return outdatedFeeds.has(feed) ? [{ key: feed, run: runPull }] : [];
  }

  const sendableEntries = listSendableEntries(await context.listPendingEntries());
  const projectIds = await listProjectIdsToPull(context.database, demand);
  return [
    ...listPullTasks(MANIFEST_FEED, () => pullManifest(context)),
    ...[...sendableEntries].map(([key, entries]) => ({ key, run: () => pushEntries(context, key, entries) })),
    ...listPullTasks(USER_STATE_FEED, () => pullUserState(context)),
    ...projectIds.flatMap((id) => listPullTasks(id, async () => ((await pullProjectPage(context, id)) ? [id] : []))),
  ];
}

/** The open project, then favourites, then the others. An archived project is first pulled when it is opened. */
async function listProjectIdsToPull(reader: Reader, { outdatedFeeds, openProjectId }: SyncDemand): Promise<string[]> {
  if (outdatedFeeds.size === 0) return [];
  const rows = await reader
    .select({ id: projects.id, status: projects.status, cursor: projectFeeds.cursor })
    .from(projects)
    .leftJoin(projectFeeds, eq(projectFeeds.projectId, projects.id))
    .where(isOneOf(projects.id, [...outdatedFeeds]));
  const favoriteRows = await reader
    .select({ targetId: favorites.targetId, folderProjectId: folders.projectId })
    .from(favorites)
    .leftJoin(folders, eq(folders.id, favorites.targetId));
  const favoriteIds = new Set(favoriteRows.map((row) => row.folderProjectId ?? row.targetId));

  const getPriority = (id: string): number => (id === openProjectId ? 2 : Number(favoriteIds.has(id)));
  return rows
    .filter(({ id, status, cursor }) => status === 'active' || cursor !== null || id === openProjectId)
    .map(({ id }) => id)
    .sort((first, second) => getPriority(second) - getPriority(first));
}
