import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { createInvite, deleteInvite, listInvites } from './invites';

export function registerInviteRoutes(router: Router): void {
  router.addRoute(routes.listInvites, async (context, { query }) => slicePage(await listInvites(context), query));
  router.addRoute(routes.createInvite, (context, { body }) => createInvite(context, body));
  router.addRoute(routes.deleteInvite, (context, { params }) => deleteInvite(context, params.id));
}
