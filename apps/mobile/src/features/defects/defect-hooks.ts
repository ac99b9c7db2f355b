import type { Assignee } from '@project-documentation/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { usePeople } from '../people/use-people';
import { listDefects, type DefectCard } from './defect-queries';

export function useDefects(projectId: string): UseQueryResult<DefectCard[]> {
  return useDatabaseQuery({
    key: ['defects', projectId],
    topics: [`projectMemos:${projectId}`],
    query: (reader) => listDefects(reader, projectId),
  });
}

export function useGetAssigneeName(): (assignee: Assignee | null) => string {
  const { t } = useTranslation('defects');
  const { getName } = usePeople();
  return (assignee) => {
    if (!assignee) return t('unassigned');
    return assignee.type === 'firm' ? assignee.name : getName(assignee.id);
  };
}
