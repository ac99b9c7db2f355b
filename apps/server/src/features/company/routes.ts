import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { getCompany, getLogoFile } from './get-company';
import { getStorageUsage } from './storage-usage';
import { setCompanyLogo, updateCompany } from './update-company';

export function registerCompanyRoutes(router: Router): void {
  router.addRoute(routes.getCompany, getCompany);
  router.addRoute(routes.updateCompany, (context, { body }) => updateCompany(context, body));
  router.addRoute(routes.setCompanyLogo, (context, { body }) => setCompanyLogo(context, body.imageBase64));
  router.addRoute(routes.getStorageUsage, getStorageUsage);
  router.addFileRoute(routes.getCompanyLogo, getLogoFile);
}
