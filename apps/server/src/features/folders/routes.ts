import { routes } from '@project-documentation/domain';
import { buildCompletePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { getVisibleProjectAccess } from '../projects/list-projects';
import { createFolder } from './create-folder';
import { deleteFolder } from './delete-folder';
import { getFolder, listFoldersWithReaders } from './list-folders';
import { updateFolder } from './update-folder';

export function registerFolderRoutes(router: Router): void {
  router.addRoute(routes.listFolders, async (context, { params }) => {
    const { folders, readerGrants } = await listFoldersWithReaders(
      context.database,
      await getVisibleProjectAccess(context, params.id),
    );
    return { ...buildCompletePage(folders), readerGrants };
  });
  router.addRoute(routes.createFolder, (context, { body }) => createFolder(context, body));
  router.addRoute(routes.getFolder, (context, { params }) => getFolder(context, params.id));
  router.addRoute(routes.updateFolder, (context, { params, body }) => updateFolder(context, params.id, body));
  router.addRoute(routes.deleteFolder, (context, { params }) => deleteFolder(context, params.id));
}
