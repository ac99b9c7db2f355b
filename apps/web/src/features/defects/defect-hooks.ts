import { routes, type Assignee, type MemoSummary } from '@project-documentation/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCompleteList } from '../../api/queries';
import { useCompany } from '../../api/use-company';

export function useDefects(projectId: string): UseQueryResult<MemoSummary[]> {
  return useCompleteList(routes.listProjectMemos, { params: { id: projectId }, query: { isDefect: true } });
}

export function useGetAssigneeName(): (assignee: Assignee | null | undefined) => string {
  const { getName } = useCompany();
  return (assignee) => {
    if (!assignee) return '';
    return assignee.type === 'firm' ? assignee.name : getName(assignee.id);
  };
}

/** Identifies an assignee in a select or a URL. */
export function getAssigneeKey(assignee: Assignee): string {
  return assignee.type === 'firm' ? `firm:${assignee.name}` : assignee.id;
}

export function indexAssignees(assignees: (Assignee | null | undefined)[]): Map<string, Assignee> {
  return new Map(assignees.flatMap((assignee) => (assignee ? [[getAssigneeKey(assignee), assignee]] : [])));
}
