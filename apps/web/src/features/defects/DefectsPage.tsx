import { Box, Flex, Text } from '@mantine/core';
import { defectStatusSchema, hasLevel } from '@project-documentation/domain';
import { formatDate, formatMessage } from '@project-documentation/translations';
import { SearchXIcon, TriangleAlertIcon } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { language } from '../../i18n/language';
import { commonText, defectText, desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { ActionButton, AddButton } from '../../ui/buttons';
import { openDialog } from '../../ui/dialogs';
import { listLabelOptions } from '../../ui/inputs';
import { PageHeader } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { SelectFilter } from '../../ui/url-filters';
import { VirtualList } from '../../ui/VirtualList';
import { NewMemoForm } from '../memos/NewMemoForm';
import { useProvideMemoOrder } from '../memos/memo-order';
import { Thumbnail } from '../memos/Thumbnail';
import { useOpenProject } from '../projects/project-data';
import { useStartReport } from '../reports/use-start-report';
import { getAssigneeKey, indexAssignees, useDefects, useGetAssigneeName } from './defect-hooks';
import { DefectBadge } from './DefectBadge';

const ROW_HEIGHT = 65;

export function DefectsPage(): ReactNode {
  const projectData = useOpenProject();
  const { project, folders, findFolder, getWriteLevel } = projectData;
  const { parameters, buildMemoLink, openMemo } = useUrlParameters();
  const getAssigneeName = useGetAssigneeName();
  const startReport = useStartReport();
  const query = useDefects(project.id);
  const status = defectStatusSchema.safeParse(parameters.status).data;
  const assigneeKey = parameters.assignee;
  const assigneesByKey = indexAssignees(query.data?.map(({ defect }) => defect?.assignee) ?? []);
  const memos = useMemo(
    () =>
      (query.data ?? []).filter(
        ({ defect }) =>
          (!status || defect?.status === status) &&
          (!assigneeKey || (defect?.assignee && getAssigneeKey(defect.assignee) === assigneeKey)),
      ),
    [query.data, status, assigneeKey],
  );
  useProvideMemoOrder(memos);

  function createReport(format: 'pdf' | 'xlsx'): Promise<void> {
    const assignee = assigneesByKey.get(assigneeKey ?? '');
    const title = [desktopText.defectReport, getAssigneeName(assignee)].filter(Boolean).join(' – ');
    return startReport({
      type: 'defects',
      projectId: project.id,
      title,
      format,
      assignee,
      statuses: status && [status],
    });
  }

  function renderRow(index: number): ReactNode {
    const memo = memos[index];
    if (!memo?.defect) return null;
    const { assignee, dueDate } = memo.defect;
    return (
      <Link
        className="row"
        style={{ paddingInline: 16 }}
        to={buildMemoLink(memo.id)}
        aria-current={memo.id === parameters.memo}
      >
        <Thumbnail memo={memo} width={64} height={48} />
        <Box flex={3} miw={0}>
          <Text fw={550} truncate>
            {memo.title}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {findFolder(memo.folderId)?.path}
          </Text>
        </Box>
        <Box flex={2} miw={0}>
          <Text truncate>{getAssigneeName(assignee) || defectText.unassigned}</Text>
          <Text size="xs" c="dimmed">
            {dueDate && formatMessage(defectText.due, { date: formatDate(dueDate, language) })}
          </Text>
        </Box>
        <Flex w={130} justify="end">
          <DefectBadge defect={memo.defect} />
        </Flex>
      </Link>
    );
  }

  const canAdd = folders.some(({ id }) => hasLevel(getWriteLevel(id), 'edit'));
  const newDefectForm = (
    <NewMemoForm
      projectData={projectData}
      initialFields={{ kind: 'note', folderId: query.data?.[0]?.folderId, defect: {} }}
      onCreated={({ id }) => openMemo(id)}
    />
  );
  return (
    <div className="column">
      <PageHeader
        title={defectText.title}
        actions={
          canAdd && (
            <AddButton onClick={() => openDialog(desktopText.newDefect, newDefectForm, 'lg')}>
              {desktopText.newDefect}
            </AddButton>
          )
        }
      />
      <div className="toolbar">
        <SelectFilter name="status" label={defectText.status} data={listLabelOptions(defectText.statuses)} />
        <SelectFilter
          name="assignee"
          label={defectText.assignee}
          data={[...assigneesByKey].map(([value, assignee]) => ({ value, label: getAssigneeName(assignee) }))}
        />
        <ActionButton size="xs" ml="auto" disabled={memos.length === 0} action={() => createReport('pdf')}>
          {desktopText.defectReport} (PDF)
        </ActionButton>
        <ActionButton size="xs" disabled={memos.length === 0} action={() => createReport('xlsx')}>
          {desktopText.defectReport} (Excel)
        </ActionButton>
      </div>
      <QueryView
        query={query}
        empty={{ icon: TriangleAlertIcon, title: defectText.emptyTitle, message: defectText.emptyMessage }}
      >
        {() =>
          memos.length === 0 ? (
            <EmptyState icon={SearchXIcon} title={commonText.noMatches} />
          ) : (
            <VirtualList
              rowCount={memos.length}
              rowHeight={ROW_HEIGHT}
              revealedIndex={memos.findIndex(({ id }) => id === parameters.memo)}
              renderRow={renderRow}
            />
          )
        }
      </QueryView>
    </div>
  );
}
