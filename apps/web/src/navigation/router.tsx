import { Button } from '@mantine/core';
import { CircleAlertIcon, SearchXIcon } from 'lucide-react';
import type { ComponentType } from 'react';
import { createBrowserRouter, Link, type RouteObject } from 'react-router';
import { commonText, desktopText } from '../i18n/texts';
import { EmptyState, LoadingState } from '../ui/states';

/** A route whose code is downloaded when it is first opened. */
function defineLazyRoute<Name extends string>(
  path: string | undefined,
  loadModule: () => Promise<NoInfer<Record<Name, ComponentType>>>,
  exportName: Name,
  children?: RouteObject[],
): RouteObject {
  const loadRoute = async (): Promise<{ Component: ComponentType }> => ({
    Component: (await loadModule())[exportName],
  });
  return path === '' ? { index: true, lazy: loadRoute } : { path, lazy: loadRoute, children };
}

const projectPages = [
  defineLazyRoute('', () => import('../features/memo-list/MemosPage'), 'MemosPage'),
  defineLazyRoute('folders/:folderId', () => import('../features/memo-list/MemosPage'), 'MemosPage'),
  defineLazyRoute('deleted', () => import('../features/memo-list/DeletedMemosPage'), 'DeletedMemosPage'),
  defineLazyRoute('defects', () => import('../features/defects/DefectsPage'), 'DefectsPage'),
  defineLazyRoute('diary', () => import('../features/site-diary/SiteDiaryPage'), 'SiteDiaryPage'),
  defineLazyRoute('reports', () => import('../features/reports/ReportsPage'), 'ReportsPage'),
  defineLazyRoute('labels', () => import('../features/projects/LabelsPage'), 'LabelsPage'),
];

const adminPages = [
  defineLazyRoute('users', () => import('../features/admin/UsersPage'), 'UsersPage'),
  defineLazyRoute('groups', () => import('../features/admin/GroupsPage'), 'GroupsPage'),
  defineLazyRoute('folder-templates', () => import('../features/templates/FolderTemplatesPage'), 'FolderTemplatesPage'),
  defineLazyRoute('form-templates', () => import('../features/templates/FormTemplatesPage'), 'FormTemplatesPage'),
  defineLazyRoute(
    'checklist-templates',
    () => import('../features/templates/ChecklistTemplatesPage'),
    'ChecklistTemplatesPage',
  ),
  defineLazyRoute('report-templates', () => import('../features/templates/ReportTemplatesPage'), 'ReportTemplatesPage'),
  defineLazyRoute('api-keys', () => import('../features/integrations/ApiKeysPage'), 'ApiKeysPage'),
  defineLazyRoute('webhooks', () => import('../features/integrations/WebhooksPage'), 'WebhooksPage'),
  defineLazyRoute('company', () => import('../features/admin/CompanyPage'), 'CompanyPage'),
  defineLazyRoute('audit-log', () => import('../features/admin/AuditLogPage'), 'AuditLogPage'),
];

const signedInPages = [
  defineLazyRoute('', () => import('../features/dashboard/DashboardPage'), 'DashboardPage'),
  defineLazyRoute('projects', () => import('../features/projects/ProjectsPage'), 'ProjectsPage'),
  defineLazyRoute(
    'projects/:projectId',
    () => import('../features/projects/ProjectLayout'),
    'ProjectLayout',
    projectPages,
  ),
  defineLazyRoute('search', () => import('../features/search/SearchPage'), 'SearchPage'),
  defineLazyRoute('profile', () => import('../features/accounts/ProfilePage'), 'ProfilePage'),
  defineLazyRoute('admin', () => import('../features/admin/AdminLayout'), 'AdminLayout', adminPages),
  {
    path: '*',
    element: (
      <EmptyState icon={SearchXIcon} title={desktopText.pageNotFound}>
        <Button component={Link} to="/" variant="default">
          {commonText.tabs.dashboard}
        </Button>
      </EmptyState>
    ),
  },
];

// A page's code is missing without a connection and after a deployment. Loading the page again fetches it.
const errorElement = (
  <EmptyState icon={CircleAlertIcon} title={commonText.loadingFailed} message={desktopText.pageFailed}>
    <Button variant="default" onClick={() => window.location.reload()}>
      {commonText.retry}
    </Button>
  </EmptyState>
);

export const router = createBrowserRouter([
  {
    HydrateFallback: LoadingState,
    errorElement,
    children: [
      defineLazyRoute('login', () => import('../features/accounts/SignInPage'), 'SignInPage'),
      defineLazyRoute('signup', () => import('../features/accounts/SignUpPage'), 'SignUpPage'),
      defineLazyRoute('sign-in-code', () => import('../features/accounts/SignInCodePage'), 'SignInCodePage'),
      defineLazyRoute(undefined, () => import('./SignedInLayout'), 'SignedInLayout', [
        { errorElement, children: signedInPages },
      ]),
    ],
  },
]);
