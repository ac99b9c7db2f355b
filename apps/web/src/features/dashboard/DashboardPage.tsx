import { Button, Group, Stack } from '@mantine/core';
import { routes } from '@project-documentation/domain';
import { CheckCheckIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { commonText, homeText } from '../../i18n/texts';
import { confirmAction } from '../../ui/dialogs';
import { PageLayout } from '../../ui/layout';
import { QueryView } from '../../ui/states';
import { NoProjectsState } from '../projects/NewProjectButton';
import { NewsColumn } from './NewsColumn';
import { ShortcutColumn } from './ShortcutColumn';

function confirmMarkingAllAsRead(): void {
  const { markAllAsRead, markAllAsReadMessage } = homeText.dashboard;
  confirmAction({
    title: markAllAsRead,
    message: markAllAsReadMessage,
    tone: 'primary',
    onConfirm: () => sendChange(routes.markAllAsRead, {}),
  });
}

export function DashboardPage(): ReactNode {
  const { projects } = useCompany();
  const query = useApiQuery(routes.getDashboard, {});
  if (projects.length === 0)
    return (
      <PageLayout title={commonText.tabs.dashboard}>
        <NoProjectsState />
      </PageLayout>
    );
  return (
    <PageLayout
      title={commonText.tabs.dashboard}
      actions={
        <Button variant="default" leftSection={<CheckCheckIcon size={16} />} onClick={confirmMarkingAllAsRead}>
          {homeText.dashboard.markAllAsRead}
        </Button>
      }
    >
      <QueryView query={query}>
        {(dashboard) => (
          <Group align="start" gap={40}>
            <Stack flex="3 1 420px" miw={0} gap="xl">
              <NewsColumn dashboard={dashboard} />
            </Stack>
            <Stack flex="1 1 340px" miw={0} gap="xl">
              <ShortcutColumn dashboard={dashboard} />
            </Stack>
          </Group>
        )}
      </QueryView>
    </PageLayout>
  );
}
