import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { listProjects, type ProjectListItem } from './project-queries';

export function useProjects(): UseQueryResult<ProjectListItem[]> {
  return useDatabaseQuery({ key: ['projectList'], topics: ['projects', 'favorites', 'memos'], query: listProjects });
}
