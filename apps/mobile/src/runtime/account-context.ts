import type { ApiClient } from '@project-documentation/api-client';
import type { CoreDependencies } from '../adapters/app-dependencies';
import type { Database } from '../database/database';
import type { EntryWithJob } from '../outbox/outbox-queries';
import type { SettingsStore } from './settings';

/** What every operation of a signed-in user works with. Each user has a database and directories of their own. */
export interface AccountContext {
  userId: string;
  client: ApiClient;
  database: Database;
  dependencies: CoreDependencies;
  settings: SettingsStore;
  listPendingEntries: () => Promise<EntryWithJob[]>;
}

export function getCurrentTimestamp({ dependencies }: AccountContext): string {
  return new Date(dependencies.clock.getTime()).toISOString();
}

export function getAccountDirectory(userId: string, content: 'uploads' | 'cache'): string {
  return `${userId}/${content}`;
}
