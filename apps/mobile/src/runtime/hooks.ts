import type { User } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppDependencies } from '../adapters/app-dependencies';
import { getManifest, type StoredManifest } from '../database/account-values';
import { projectFeeds } from '../database/schema';
import type { SyncStatus } from '../sync/sync-loop';
import { useAccount, useRuntime } from './runtime-context';
import type { SessionState } from './session';
import type { Settings } from './settings';
import { useDatabaseQuery } from './use-database-query';

export function useDependencies(): AppDependencies {
  return useRuntime().dependencies;
}

export function useSettings(): Settings {
  return useStore(useRuntime().settings);
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().session);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().sync.status);
}

/** Unlike useSyncStatus, it does not render again for each request. */
export function useIsOffline(): boolean {
  return useStore(useAccount().sync.status, (status) => status.isOffline);
}

/** The company with its users, groups and templates. Undefined until the first sync has stored it. */
export function useManifest(): StoredManifest | undefined {
  return useDatabaseQuery({ key: ['manifest'], topics: ['manifest'], query: getManifest }).data ?? undefined;
}

export function useCurrentUser(): User {
  const { user } = useAccount();
  return useManifest()?.users.find(({ id }) => id === user.id) ?? user;
}

/** Pulls this project before all others. isLoaded is true once its folders are on the device. */
export function useOpenProject(projectId: string | undefined): { isLoaded: boolean } {
  const { sync } = useAccount();
  useEffect(() => {
    if (projectId) sync.setOpenProject(projectId);
  }, [sync, projectId]);
  const { data: feedCount } = useDatabaseQuery({
    key: ['projectFeed', projectId],
    topics: [`projectFeed:${projectId}`],
    query: (reader) => reader.$count(projectFeeds, eq(projectFeeds.projectId, projectId ?? '')),
  });
  return { isLoaded: feedCount === 1 };
}
