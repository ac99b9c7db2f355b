import { routes } from '@project-documentation/domain';
import { buildCompletePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { listAccess } from './list-access';
import { deleteGrant, saveGrant } from './save-grant';

export function registerGrantRoutes(router: Router): void {
  router.addRoute(routes.listAccess, async (context, { query }) => buildCompletePage(await listAccess(context, query)));
  router.addRoute(routes.saveGrant, (context, { body }) => saveGrant(context, body));
  router.addRoute(routes.deleteGrant, (context, { params }) => deleteGrant(context, params.id));
}
