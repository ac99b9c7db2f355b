import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { listGroups } from './list-groups';
import { createGroup, deleteGroup, updateGroup } from './save-group';

export function registerGroupRoutes(router: Router): void {
  router.addRoute(routes.listGroups, async (context, { query }) => slicePage(await listGroups(context), query));
  router.addRoute(routes.createGroup, (context, { body }) => createGroup(context, body));
  router.addRoute(routes.updateGroup, (context, { params, body }) => updateGroup(context, params.id, body));
  router.addRoute(routes.deleteGroup, (context, { params }) => deleteGroup(context, params.id));
}
