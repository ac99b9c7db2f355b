import { Badge, Button, Group, Text } from '@mantine/core';
import { isManagerOrAdmin } from '@project-documentation/domain';
import {
  ChevronDownIcon,
  CloudOffIcon,
  FoldersIcon,
  LayoutDashboardIcon,
  LogOutIcon,
  SettingsIcon,
  UserIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { signOut } from '../api/session';
import { useCompany } from '../api/use-company';
import { isImportRunning, useImportStore } from '../features/import/import-store';
import { cancelImport } from '../features/import/run-import';
import { SearchField } from '../features/search/SearchField';
import { accountText, adminText, commonText, desktopText } from '../i18n/texts';
import { ActionMenu } from '../ui/ActionMenu';
import { confirmAction } from '../ui/dialogs';
import { reportFailure } from '../ui/feedback';
import { NavigationItem } from '../ui/layout';

function requestSignOut(): void {
  if (!isImportRunning(useImportStore.getState())) return reportFailure(signOut());
  confirmAction({
    title: accountText.signOut,
    message: desktopText.import.signOutMessage,
    onConfirm() {
      cancelImport();
      return signOut();
    },
  });
}

export function TopBar({ isOffline }: { isOffline: boolean }): ReactNode {
  const { company, currentUser } = useCompany();
  const navigate = useNavigate();
  const accountActions = [
    { label: commonText.tabs.profile, icon: UserIcon, onClick: () => void navigate('/profile') },
    { label: accountText.signOut, icon: LogOutIcon, onClick: requestSignOut },
  ];
  return (
    <header className="toolbar" style={{ flexWrap: 'nowrap' }}>
      <img src="/icon.svg" alt="" width={28} height={28} />
      <Text fw={650} maw={240} mr="md" truncate>
        {company.name}
      </Text>
      <Group component="nav" aria-label={commonText.appName} gap={4} flex="1 0 auto" wrap="nowrap">
        <NavigationItem to="/" end icon={LayoutDashboardIcon} label={commonText.tabs.dashboard} />
        <NavigationItem to="/projects" icon={FoldersIcon} label={commonText.tabs.projects} />
        {isManagerOrAdmin(currentUser.role) && (
          <NavigationItem to="/admin" icon={SettingsIcon} label={adminText.title} />
        )}
      </Group>
      {isOffline && (
        <Badge role="status" color="warning" size="lg" leftSection={<CloudOffIcon size={14} />}>
          {commonText.offline}
        </Badge>
      )}
      <SearchField />
      <ActionMenu actions={accountActions}>
        <Button
          variant="subtle"
          color="neutral"
          flex="none"
          maw={200}
          px={8}
          rightSection={<ChevronDownIcon size={14} />}
        >
          {currentUser.displayName}
        </Button>
      </ActionMenu>
    </header>
  );
}
