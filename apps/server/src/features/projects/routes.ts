import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { createProject } from './create-project';
import { fetchAddressPosition } from './geocoding';
import { getVisibleProjectAccess, listProjects, toProject } from './list-projects';
import { resolveQrCode } from './qr-codes';
import { archiveProject, restoreProject, updateProject } from './update-project';

export function registerProjectRoutes(router: Router): void {
  router.addRoute(routes.listProjects, async (context, { query }) =>
    slicePage(await listProjects(context, query), query),
  );
  router.addRoute(routes.createProject, (context, { body }) => createProject(context, body));
  router.addRoute(routes.getProject, async (context, { params }) =>
    toProject(await getVisibleProjectAccess(context, params.id)),
  );
  router.addRoute(routes.updateProject, (context, { params, body }) => updateProject(context, params.id, body));
  router.addRoute(routes.archiveProject, (context, { params }) => archiveProject(context, params.id));
  router.addRoute(routes.restoreProject, (context, { params }) => restoreProject(context, params.id));
  router.addRoute(routes.geocodeAddress, async (context, { query }) => ({
    position: await fetchAddressPosition(context, query.address),
  }));
  router.addRoute(routes.resolveQrCode, (context, { params }) => resolveQrCode(context, params.code));
}
