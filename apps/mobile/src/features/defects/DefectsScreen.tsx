import { DEFECT_FILTERS, matchesDefectFilter, type Assignee, type DefectFilter } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshControl } from '../../api/use-refresh-control';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { useOpenMemo } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import { Chip, ChipBar, EmptyState, Header, joinDetails, QueryList, Screen, Toolbar, useDialogs } from '../../ui';
import { useCaptureFolders } from '../folders/folder-hooks';
import { ProjectCameraButton } from '../folders/ProjectCameraButton';
import { MemoCardRow } from '../memos/MemoCardRow';
import { useOwnPrincipalIds } from '../people/use-people';
import { useDefects, useGetAssigneeName } from './defect-hooks';
import type { DefectCard } from './defect-queries';

export function DefectsScreen({ route }: ScreenProps<'Defects'>): ReactNode {
  const { t } = useTranslation(['defects', 'common']);
  const language = useLanguage();
  const query = useDefects(route.params.projectId);
  const captureFolders = useCaptureFolders(route.params.projectId);
  const refreshControl = useRefreshControl();
  const ownIds = useOwnPrincipalIds();
  const getAssigneeName = useGetAssigneeName();
  const openMemo = useOpenMemo();
  const { currentDate } = useDates();
  const { showMenu } = useDialogs();
  const [status, setStatus] = useState<DefectFilter | null>(null);
  const [assigneeFilter, setAssigneeFilter] = useState<AssigneeFilter | null>(null);
  const cards = query.data ?? [];

  function matchesFilters({ defect }: DefectCard): boolean {
    if (assigneeFilter && !assigneeFilter.matches(defect.assignee)) return false;
    return status === null || matchesDefectFilter(defect, status, currentDate);
  }

  function chooseAssignee(): void {
    const names = [...new Set(cards.map(({ defect }) => getAssigneeName(defect.assignee)))].sort();
    const filters: (AssigneeFilter | null)[] = [
      null,
      {
        label: t('assignedToMe'),
        matches: (assignee) => assignee !== null && assignee.type !== 'firm' && ownIds.includes(assignee.id),
      },
      ...names.map((label): AssigneeFilter => ({ label, matches: (assignee) => getAssigneeName(assignee) === label })),
    ];
    showMenu({
      title: t('assignee'),
      items: filters.map((filter) => ({
        label: filter?.label ?? t('common:all'),
        isSelected: filter?.label === assigneeFilter?.label,
        onPress: () => setAssigneeFilter(filter),
      })),
    });
  }

  function renderCard(card: DefectCard): ReactNode {
    const { assignee, dueDate } = card.defect;
    const details = joinDetails([
      getAssigneeName(assignee),
      dueDate && t('due', { date: formatDate(dueDate, language) }),
    ]);
    return <MemoCardRow card={card} caption={details} onPress={openMemo} />;
  }

  return (
    <Screen
      footer={
        captureFolders.length > 0 && <ProjectCameraButton label={t('report')} folders={captureFolders} isDefect />
      }
    >
      <Header title={t('title')} />
      {cards.length > 0 && (
        <Toolbar>
          <ChipBar>
            <Chip
              label={assigneeFilter?.label ?? t('assignee')}
              trailingIcon="chevron-down"
              isSelected={assigneeFilter !== null}
              onPress={chooseAssignee}
            />
            {DEFECT_FILTERS.map((value) => (
              <Chip
                key={value}
                label={t(value === 'overdue' ? value : `statuses.${value}`)}
                isSelected={status === value}
                onPress={() => setStatus(status === value ? null : value)}
              />
            ))}
          </ChipBar>
        </Toolbar>
      )}
      <QueryList
        query={{ ...query, data: query.data?.filter(matchesFilters) }}
        emptyState={
          cards.length > 0 ? (
            <EmptyState icon="list-filter" title={t('common:noMatches')} />
          ) : (
            <EmptyState icon="circle-check" title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
        renderItem={renderCard}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

interface AssigneeFilter {
  label: string;
  matches: (assignee: Assignee | null) => boolean;
}
