import { Anchor, Button, Group } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { hasLevel, memoListQuerySchema, routes, type Folder } from '@project-documentation/domain';
import { ChevronRightIcon, ImagesIcon, LockIcon, SearchXIcon, Share2Icon } from 'lucide-react';
import { Fragment, lazy, Suspense, useEffect, type ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { usePagedList } from '../../api/queries';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { PageHeader } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { FolderMenu } from '../folders/FolderMenu';
import { SubfolderLinks } from '../folders/SubfolderLinks';
import { useFolderDrop } from '../folders/use-folder-drop';
import { useProvideMemoOrder } from '../memos/memo-order';
import { FavoriteButton } from '../projects/FavoriteButton';
import { buildTarget, useOpenProject } from '../projects/project-data';
import { openShareDialog } from '../sharing/sharing-actions';
import { AddMemoMenu } from './AddMemoMenu';
import { BulkActions } from './BulkActions';
import { MemoCollection } from './MemoCollection';
import { MemoFilterBar } from './MemoFilterBar';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './use-selection';

const NewFormView = lazy(async () => ({ default: (await import('../forms/form-views')).NewFormView }));

const filterSchema = memoListQuerySchema
  .pick({ kind: true, tag: true, authorId: true, fromDate: true, toDate: true })
  .catch({});

function MemoList({ folder, canAdd }: { folder: Folder | undefined; canAdd: boolean }): ReactNode {
  const { project, folders } = useOpenProject();
  const { parameters } = useUrlParameters();
  const query = filterSchema.parse(parameters);
  const list = usePagedList(
    folder ? routes.listFolderMemos : routes.listProjectMemos,
    { params: { id: (folder ?? project).id }, query },
    { projectId: project.id },
  );
  const { selection, selectedMemos, setSelection } = useSelection(list.data);
  useProvideMemoOrder(list.data);

  const [lastLayout, setLastLayout] = useLocalStorage({
    key: 'memo-layout',
    defaultValue: 'grid',
    getInitialValueInEffect: false,
    sync: false,
  });
  const layout = parameters.layout ?? lastLayout;
  useEffect(() => setLastLayout(layout), [layout, setLastLayout]);

  const hasSubfolders = folders.some(({ parentId }) => parentId === folder?.id);
  const readOnlyMessage = project.status === 'active' ? projectText.folder.emptyReadOnly : undefined;
  const empty =
    Object.keys(query).length > 0
      ? {
          icon: SearchXIcon,
          title: commonText.noMatches,
          children: (
            <Button component={Link} to={buildProjectPath(project.id, folder?.id)} variant="default">
              {projectText.filter.clear}
            </Button>
          ),
        }
      : {
          icon: ImagesIcon,
          title: hasSubfolders ? desktopText.onlySubfolders : projectText.folder.emptyTitle,
          message: canAdd ? desktopText.import.dropHint : readOnlyMessage,
        };
  return (
    <>
      {selectedMemos.length > 0 ? (
        <SelectionBar selectedCount={selectedMemos.length} list={list} onSelectionChange={setSelection}>
          <BulkActions memos={selectedMemos} />
        </SelectionBar>
      ) : (
        <MemoFilterBar isTable={layout === 'table'} />
      )}
      {folder && <SubfolderLinks folder={folder} />}
      <QueryView query={list} empty={empty}>
        {(memos) => (
          <MemoCollection
            memos={memos}
            isTable={layout === 'table'}
            selection={selection}
            onSelectionChange={setSelection}
            onEndReached={list.loadMore}
          />
        )}
      </QueryView>
    </>
  );
}

/** The memos of a folder, or of the whole project. */
export function MemosPage(): ReactNode {
  const projectData = useOpenProject();
  const { project, findFolder, getWriteLevel } = projectData;
  const { folderId } = useParams();
  const { parameters, setParameters } = useUrlParameters();
  const folder = findFolder(folderId);
  const dropProps = useFolderDrop(projectData, folder);
  const canAdd = hasLevel(getWriteLevel(folderId), 'edit');
  if (folderId && !folder?.level)
    return <EmptyState icon={LockIcon} title={commonText.noAccess} message={projectText.folder.noAccessMessage} />;

  const actions = (
    <>
      <Group gap={0}>
        <FavoriteButton target={buildTarget(project, folder)} />
        {hasLevel((folder ?? project).level, 'manage') && (
          <IconButton icon={Share2Icon} label={commonText.share} onClick={() => openShareDialog(project, folder)} />
        )}
        {folder && <FolderMenu folder={folder} />}
      </Group>
      {canAdd && <AddMemoMenu folder={folder} />}
    </>
  );
  return (
    <div className="column" {...dropProps}>
      <PageHeader title={folder?.name ?? desktopText.allMemos} actions={actions}>
        {folder?.pathIds.slice(-3, -1).map((id) => (
          <Fragment key={id}>
            <Anchor component={Link} to={buildProjectPath(project.id, id)} c="dimmed" maw={140} truncate>
              {findFolder(id)?.name}
            </Anchor>
            <ChevronRightIcon size={14} />
          </Fragment>
        ))}
      </PageHeader>
      <MemoList key={folderId} folder={folder} canAdd={canAdd} />
      {folder && parameters.newForm && (
        <Suspense>
          <NewFormView
            folder={folder}
            templateVersionId={parameters.newForm}
            onClose={(memoId) => setParameters({ newForm: null, memo: memoId })}
          />
        </Suspense>
      )}
    </div>
  );
}
