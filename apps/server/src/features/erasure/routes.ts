import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { deleteCompany } from './delete-company';
import { eraseMemo } from './erase-memo';
import { anonymizeUser } from './erase-user';
import { exportUserData } from './export-user-data';

export function registerErasureRoutes(router: Router): void {
  router.addRoute(routes.eraseMemo, (context, { params }) => eraseMemo(context, params.id));
  router.addRoute(routes.anonymizeUser, (context, { params }) => anonymizeUser(context, params.id));
  router.addRoute(routes.deleteCompany, (context, { body }) => deleteCompany(context, body.password));
  router.addFileRoute(routes.exportUserData, (context, { params }) => exportUserData(context, params.id));
}
