import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { listUserCredentials } from './list-user-credentials';
import { listUsers } from './list-users';
import { updateUser } from './update-user';

export function registerUserRoutes(router: Router): void {
  router.addRoute(routes.listUsers, async (context, { query }) => slicePage(await listUsers(context), query));
  router.addRoute(routes.updateUser, (context, { params, body }) => updateUser(context, params.id, body));
  router.addRoute(routes.listUserCredentials, (context, { params }) => listUserCredentials(context, params.id));
}
