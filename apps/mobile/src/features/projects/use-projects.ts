import type { UseQueryResult } from '@tanstack/react-query';
import { and, eq } from 'drizzle-orm';
import { memos } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { listCards } from '../memos/card-queries';
import { listProjects, type ProjectListItem } from './project-queries';

export function useProjects(): UseQueryResult<ProjectListItem[]> {
  return useDatabaseQuery({ key: ['projectList'], topics: ['projects', 'favorites', 'memos'], query: listProjects });
}

/** Newest first. */
export function useProjectPhotos(projectId: string, limit: number): MemoCard[] | undefined {
  return useDatabaseQuery({
    key: ['projectPhotos', projectId, limit],
    topics: [`projectMemos:${projectId}`],
    query: (reader) => listCards(reader, and(eq(memos.projectId, projectId), eq(memos.kind, 'photo')), limit),
    keepsPreviousData: true,
  }).data;
}
