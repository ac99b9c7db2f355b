import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { getManifest } from './get-manifest';
import { pullProject } from './pull-project';
import { pullUserState } from './pull-user-state';

export function registerSyncRoutes(router: Router): void {
  router.addRoute(routes.getManifest, getManifest);
  router.addRoute(routes.pullProject, (context, { params, query }) => pullProject(context, params.id, query));
  router.addRoute(routes.pullUserState, (context, { query }) => pullUserState(context, query));
}
