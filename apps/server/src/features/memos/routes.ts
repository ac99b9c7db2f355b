import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { updateChecklist } from '../checklists/update-checklist';
import { searchMemos } from '../search/search-memos';
import { createMemo } from './create-memo';
import { deleteMemo, restoreMemo } from './delete-memo';
import { getMemo } from './get-memo';
import { listFolderMemos, listProjectMemos, listProjectTags } from './list-memos';
import { updateMemo } from './update-memo';

export function registerMemoRoutes(router: Router): void {
  router.addRoute(routes.listFolderMemos, (context, { params, query }) => listFolderMemos(context, params.id, query));
  router.addRoute(routes.listProjectMemos, (context, { params, query }) => listProjectMemos(context, params.id, query));
  router.addRoute(routes.listProjectTags, async (context, { params, query }) =>
    slicePage(await listProjectTags(context, params.id), query),
  );
  router.addRoute(routes.searchMemos, (context, { query }) => searchMemos(context, query));
  router.addRoute(routes.createMemo, (context, { body }) => createMemo(context, body));
  router.addRoute(routes.getMemo, (context, { params }) => getMemo(context, params.id));
  router.addRoute(routes.updateMemo, (context, { params, body }) => updateMemo(context, params.id, body));
  router.addRoute(routes.deleteMemo, (context, { params }) => deleteMemo(context, params.id));
  router.addRoute(routes.restoreMemo, (context, { params }) => restoreMemo(context, params.id));
  router.addRoute(routes.updateChecklist, (context, { params, body }) => updateChecklist(context, params.id, body));
}
