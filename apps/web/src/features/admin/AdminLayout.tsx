import { Box } from '@mantine/core';
import { isManagerOrAdmin } from '@project-documentation/domain';
import {
  Building2Icon,
  ClipboardPenIcon,
  FileTextIcon,
  FolderTreeIcon,
  HistoryIcon,
  KeyRoundIcon,
  ListChecksIcon,
  UserIcon,
  UsersIcon,
  WebhookIcon,
  type LucideIcon,
} from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useCompany } from '../../api/use-company';
import { adminText, desktopText, formText, homeText } from '../../i18n/texts';
import { NavigationItem } from '../../ui/layout';

interface AdminPage {
  to: string;
  label: string;
  icon: LucideIcon;
  isOpenToManagers?: boolean;
}

const PAGES_BY_SECTION: Record<string, AdminPage[]> = {
  [adminText.sections.people]: [
    { to: '/admin/users', label: adminText.users.title, icon: UserIcon },
    { to: '/admin/groups', label: adminText.groups.title, icon: UsersIcon },
  ],
  [adminText.sections.templates]: [
    { to: '/admin/folder-templates', label: adminText.templates.title, icon: FolderTreeIcon },
    { to: '/admin/form-templates', label: formText.templates.title, icon: ClipboardPenIcon, isOpenToManagers: true },
    {
      to: '/admin/checklist-templates',
      label: formText.checklists.title,
      icon: ListChecksIcon,
      isOpenToManagers: true,
    },
    { to: '/admin/report-templates', label: desktopText.reports.templates, icon: FileTextIcon, isOpenToManagers: true },
  ],
  [adminText.sections.integrations]: [
    { to: '/admin/api-keys', label: adminText.apiKeys.title, icon: KeyRoundIcon },
    { to: '/admin/webhooks', label: adminText.webhooks.title, icon: WebhookIcon },
  ],
  [homeText.profile.settings]: [
    { to: '/admin/company', label: adminText.company.title, icon: Building2Icon },
    { to: '/admin/audit-log', label: desktopText.auditLog, icon: HistoryIcon },
  ],
};

export function AdminLayout(): ReactNode {
  const { role } = useCompany().currentUser;
  const { pathname } = useLocation();
  const isAllowed = (page: AdminPage): boolean => (page.isOpenToManagers ? isManagerOrAdmin(role) : role === 'admin');
  const allowedPages = Object.values(PAGES_BY_SECTION).flat().filter(isAllowed);
  if (!allowedPages.some(({ to }) => to === pathname)) return <Navigate to={allowedPages[0]?.to ?? '/'} replace />;
  return (
    <>
      <Box component="nav" className="sidebar" px={8} aria-label={adminText.title}>
        {Object.entries(PAGES_BY_SECTION).map(
          ([title, pages]) =>
            pages.some(isAllowed) && (
              <Fragment key={title}>
                <Box component="h2" className="section-title" p="20px 10px 6px">
                  {title}
                </Box>
                {pages.filter(isAllowed).map((page) => (
                  <NavigationItem key={page.to} {...page} />
                ))}
              </Fragment>
            ),
        )}
      </Box>
      <Outlet />
    </>
  );
}
