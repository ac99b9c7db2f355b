import { accountRoutes } from './account-routes';
import { companyRoutes } from './company-routes';
import { fileRoutes } from './file-routes';
import { integrationRoutes } from './integration-routes';
import { memoRoutes } from './memo-routes';
import { projectRoutes } from './project-routes';
import { reportRoutes } from './report-routes';
import type { Route } from './route';
import { sharingRoutes } from './sharing-routes';
import { syncRoutes } from './sync-routes';
import { templateRoutes } from './template-routes';

export const routes = {
  ...accountRoutes,
  ...companyRoutes,
  ...fileRoutes,
  ...integrationRoutes,
  ...memoRoutes,
  ...projectRoutes,
  ...reportRoutes,
  ...sharingRoutes,
  ...syncRoutes,
  ...templateRoutes,
};

/** The sections of the API reference, in their order. */
export const routesByTag: Record<string, Record<string, Route>> = {
  Projects: projectRoutes,
  Memos: memoRoutes,
  Files: fileRoutes,
  Sharing: sharingRoutes,
  Templates: templateRoutes,
  Reports: reportRoutes,
  Sync: syncRoutes,
  Integrations: integrationRoutes,
  Company: companyRoutes,
  Accounts: accountRoutes,
};
