import { DEFECT_FILTERS, hasLevel, matchesDefectFilter } from '@project-documentation/domain';
import { SearchXIcon, TriangleAlertIcon } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { commonText, defectText, desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { ActionButton, AddButton } from '../../ui/buttons';
import { openDialog } from '../../ui/dialogs';
import { PageHeader } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { SelectFilter } from '../../ui/url-filters';
import { VirtualList } from '../../ui/VirtualList';
import { NewMemoForm } from '../memos/NewMemoForm';
import { useProvideMemoOrder } from '../memos/memo-order';
import { useOpenProject } from '../projects/project-data';
import { useStartReport } from '../reports/use-start-report';
import { getAssigneeKey, indexAssignees, useDefects, useGetAssigneeName } from './defect-hooks';
import { DEFECT_ROW_HEIGHT, DefectRow } from './DefectRow';

const STATUS_LABELS = { ...defectText.statuses, overdue: defectText.overdue };
const STATUS_OPTIONS = DEFECT_FILTERS.map((value) => ({ value, label: STATUS_LABELS[value] }));

export function DefectsPage(): ReactNode {
  const { currentDate } = useCompany();
  const projectData = useOpenProject();
  const { project, folders, getWriteLevel } = projectData;
  const { parameters, openMemo } = useUrlParameters();
  const getAssigneeName = useGetAssigneeName();
  const startReport = useStartReport();
  const query = useDefects(project.id);
  const status = DEFECT_FILTERS.find((value) => value === parameters.status);
  const assigneeKey = parameters.assignee;
  const assigneesByKey = indexAssignees(query.data?.map(({ defect }) => defect?.assignee) ?? []);
  const memos = useMemo(
    () =>
      (query.data ?? []).filter(
        ({ defect }) =>
          defect &&
          (!status || matchesDefectFilter(defect, status, currentDate)) &&
          (!assigneeKey || (defect.assignee && getAssigneeKey(defect.assignee) === assigneeKey)),
      ),
    [query.data, status, assigneeKey, currentDate],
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
      ...(status === 'overdue' ? { isOverdue: true } : { statuses: status && [status] }),
    });
  }

  function renderRow(index: number): ReactNode {
    const memo = memos[index];
    return memo?.defect && <DefectRow memo={memo} defect={memo.defect} />;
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
        <SelectFilter name="status" label={defectText.status} data={STATUS_OPTIONS} />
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
              rowHeight={DEFECT_ROW_HEIGHT}
              revealedIndex={memos.findIndex(({ id }) => id === parameters.memo)}
              renderRow={renderRow}
            />
          )
        }
      </QueryView>
    </div>
  );
}
