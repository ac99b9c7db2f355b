import { Button } from '@mantine/core';
import { routes } from '@project-documentation/domain';
import { Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { adminText, commonText, projectText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { confirmAction } from '../../ui/dialogs';
import { PageHeader } from '../../ui/layout';
import { QueryView } from '../../ui/states';
import { eraseMemos, restoreMemos } from '../memos/memo-actions';
import { useOpenProject } from '../projects/project-data';
import { MemoCollection } from './MemoCollection';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './use-selection';

export function DeletedMemosPage(): ReactNode {
  const { currentUser } = useCompany();
  const { project } = useOpenProject();
  const list = usePagedList(routes.listProjectMemos, { params: { id: project.id }, query: { deleted: true } });
  const { selection, setSelection } = useSelection(list.data);
  const { ids } = selection;
  const confirmErasure = (): void =>
    confirmAction({
      title: adminText.erasure.erase,
      message: adminText.erasure.message,
      onConfirm: () => eraseMemos(ids),
    });
  return (
    <div className="column">
      <PageHeader title={projectText.deleted.title} />
      <QueryView
        query={list}
        empty={{ icon: Trash2Icon, title: projectText.deleted.empty, message: projectText.deleted.emptyMessage }}
      >
        {(memos) => (
          <>
            <SelectionBar selectedCount={ids.length} list={list} onSelectionChange={setSelection}>
              {project.status === 'active' && (
                <ActionButton size="xs" disabled={ids.length === 0} action={() => restoreMemos(ids)}>
                  {commonText.restore}
                </ActionButton>
              )}
              {currentUser.role === 'admin' && (
                <Button size="xs" variant="light" color="danger" disabled={ids.length === 0} onClick={confirmErasure}>
                  {adminText.erasure.erase}
                </Button>
              )}
            </SelectionBar>
            <MemoCollection
              memos={memos}
              isTable
              selection={selection}
              onSelectionChange={setSelection}
              onEndReached={list.loadMore}
            />
          </>
        )}
      </QueryView>
    </div>
  );
}
