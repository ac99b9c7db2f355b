import { hasLevel, isManagerOrAdmin, nameSchema, routes, type Target } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { favorites } from '../../database/schema';
import { setFavorite } from '../../outbox/user-state-actions';
import { useCurrentUser } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Header, IconButton, TextPromptSheet, useDialogs } from '../../ui';
import type { FolderContext } from './folder-queries';
import { MoveFolderSheet } from './MoveFolderSheet';
import { ReorderFoldersSheet } from './ReorderFoldersSheet';

type SheetName = 'create' | 'rename' | 'move' | 'reorder' | 'template';

/** The header of the Folder view, and the sheets that its menu opens. */
export function FolderHeader({
  context,
  onSelectMemos,
}: {
  context: FolderContext;
  onSelectMemos?: () => void;
}): ReactNode {
  const { t } = useTranslation(['projects', 'common', 'access', 'admin', 'home']);
  const { target, name, project, folder } = context;
  const navigation = useNavigation();
  const sendRequest = useSendRequest();
  const { role } = useCurrentUser();
  const { showMenu, showConfirmation, showSuccess } = useDialogs();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const canShare = hasLevel(context.level, 'manage');
  const canManage = hasLevel(context.writeLevel, 'manage');
  const params = { id: target.targetId };

  function confirmDeletion(): void {
    showConfirmation({
      title: t('common:deleteTitle', { name }),
      message: t('folder.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      onConfirm: () => sendRequest(routes.deleteFolder, { params }).then(() => navigation.goBack()),
    });
  }

  function openMenu(): void {
    const isProject = folder === null;
    showMenu({
      title: name,
      items: [
        {
          label: t('home:search.field'),
          icon: 'search',
          onPress: () => navigation.navigate('Search', { projectId: project.id }),
        },
        onSelectMemos !== undefined && { label: t('selection.start'), icon: 'square-check', onPress: onSelectMemos },
        canShare && {
          label: t('access:title'),
          icon: 'users',
          onPress: () => navigation.navigate('Access', { target, name }),
        },
        canManage && { label: t('folder.new'), icon: 'folder-plus', onPress: () => setSheetName('create') },
        canManage && { label: t('folder.reorder'), icon: 'arrow-up-down', onPress: () => setSheetName('reorder') },
        canManage &&
          isProject && {
            label: t('project.edit'),
            icon: 'pencil',
            onPress: () => navigation.navigate('ProjectEditor', { project }),
          },
        canManage &&
          isProject &&
          isManagerOrAdmin(role) && {
            label: t('admin:templates.saveProject'),
            icon: 'folder-tree',
            onPress: () => setSheetName('template'),
          },
        canManage && !isProject && { label: t('common:rename'), icon: 'pencil', onPress: () => setSheetName('rename') },
        canManage &&
          !isProject && { label: t('common:move'), icon: 'folder-input', onPress: () => setSheetName('move') },
        canManage && {
          label: t('deleted.title'),
          icon: 'rotate-ccw',
          onPress: () => navigation.navigate('DeletedMemos', target),
        },
        canManage &&
          !isProject && { label: t('common:delete'), icon: 'trash-2', isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  const onClose = (): void => setSheetName(null);
  const promptProps = { label: t('common:name'), schema: nameSchema, onClose };
  return (
    <>
      <Header title={folder ? name : t('common:project')}>
        {(folder === null || folder.level !== null) && <FavoriteButton target={target} />}
        {canShare && (
          <IconButton
            icon="share-2"
            label={t('common:share')}
            onPress={() => navigation.navigate('ShareLinks', { target, name })}
          />
        )}
        <IconButton icon="ellipsis" label={t('common:more')} onPress={openMenu} />
      </Header>
      {sheetName === 'create' && (
        <TextPromptSheet
          {...promptProps}
          title={t('folder.new')}
          onSubmit={(value) =>
            sendRequest(routes.createFolder, { body: { projectId: project.id, parentId: folder?.id, name: value } })
          }
        />
      )}
      {sheetName === 'rename' && (
        <TextPromptSheet
          {...promptProps}
          title={t('common:rename')}
          initialValue={name}
          onSubmit={(value) => sendRequest(routes.updateFolder, { params, body: { name: value } })}
        />
      )}
      {sheetName === 'template' && (
        <TextPromptSheet
          {...promptProps}
          title={t('admin:templates.saveProject')}
          onSubmit={(value) =>
            sendRequest(routes.createTemplateFromProject, { params, body: { name: value } }).then(() =>
              showSuccess(t('common:saved')),
            )
          }
        />
      )}
      {sheetName === 'move' && folder && <MoveFolderSheet project={project} folder={folder} onClose={onClose} />}
      {sheetName === 'reorder' && (
        <ReorderFoldersSheet projectId={project.id} parentId={folder?.id ?? null} onClose={onClose} />
      )}
    </>
  );
}

function FavoriteButton({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation('projects');
  const account = useAccount();
  const { runAction } = useDialogs();
  const { data: isFavorite = false } = useDatabaseQuery({
    key: ['isFavorite', target.targetId],
    topics: ['favorites'],
    query: async (reader) => (await reader.$count(favorites, eq(favorites.targetId, target.targetId))) > 0,
  });
  return (
    <IconButton
      icon="star"
      isFilled={isFavorite}
      label={t(isFavorite ? 'folder.removeFavorite' : 'folder.addFavorite')}
      onPress={() => runAction(() => setFavorite(account, target, !isFavorite))}
    />
  );
}
