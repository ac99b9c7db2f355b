import { Button, Group, Stack } from '@mantine/core';
import { routes, type Dashboard, type NotificationItem } from '@project-documentation/domain';
import { formatMessage, formatNumber } from '@project-documentation/translations';
import { AtSignIcon, BellIcon, CheckCheckIcon, FolderIcon, FoldersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatTimestamp, language } from '../../i18n/language';
import { commonText, defectText, homeText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { confirmAction } from '../../ui/dialogs';
import { PageLayout, Row, Section } from '../../ui/layout';
import { EmptyState, QueryView } from '../../ui/states';
import { useProvideMemoOrder } from '../memos/memo-order';
import { MemoRow } from '../memos/MemoRow';
import { NoProjectsState } from '../projects/NewProjectButton';

const MAX_LISTED_PROJECTS = 8;

function RowSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  return (
    rows.length > 0 && (
      <Section title={title}>
        <div>{rows}</div>
      </Section>
    )
  );
}

function NotificationRow({ notification }: { notification: NotificationItem }): ReactNode {
  const { getName } = useCompany();
  const { buildMemoLink } = useUrlParameters();
  const { kind, actorId, commentBody, memoId, memoTitle, createdAt } = notification;
  const name = getName(actorId);
  const message =
    kind === 'mention' || kind === 'comment'
      ? `${name}: ${commentBody}`
      : formatMessage(homeText.dashboard.kinds[kind], { name });
  return (
    <Row
      icon={kind === 'mention' ? AtSignIcon : BellIcon}
      title={message}
      details={[memoTitle, formatTimestamp(createdAt)]}
      to={buildMemoLink(memoId)}
    />
  );
}

function NewsColumn({ dashboard: { newComments, unreadMemos, unreadCount } }: { dashboard: Dashboard }): ReactNode {
  const { getName } = useCompany();
  const items = useApiQuery(routes.listNotifications, { query: { unread: true } }).data?.items ?? [];
  const mentions = items.filter(({ kind }) => kind === 'mention');
  const notices = items.filter(({ kind }) => kind !== 'mention' && kind !== 'comment');
  const otherComments = newComments.filter(
    ({ comment }) => !mentions.some(({ commentId }) => commentId === comment.id),
  );
  const memoIds = new Set([
    ...[...mentions, ...notices].map(({ memoId }) => memoId),
    ...otherComments.map(({ memo }) => memo.id),
    ...unreadMemos.map(({ id }) => id),
  ]);
  useProvideMemoOrder([...memoIds].map((id) => ({ id })));
  const renderNotification = (item: NotificationItem): ReactNode => (
    <NotificationRow key={item.id} notification={item} />
  );
  const text = homeText.dashboard;

  if (mentions.length + notices.length + otherComments.length + unreadCount === 0)
    return <EmptyState icon={CheckCheckIcon} title={text.upToDate} message={text.upToDateMessage} />;
  return (
    <>
      <RowSection title={text.mentions} rows={mentions.map(renderNotification)} />
      <RowSection title={text.notifications} rows={notices.map(renderNotification)} />
      <RowSection
        title={text.newComments}
        rows={otherComments.map(({ memo, comment }) => (
          <MemoRow key={comment.id} memo={memo} excerpt={`${getName(comment.authorId)}: ${comment.body}`} />
        ))}
      />
      <RowSection
        title={`${text.unreadMemos} · ${formatNumber(unreadCount, language)}`}
        rows={unreadMemos.map((memo) => (
          <MemoRow key={memo.id} memo={memo} />
        ))}
      />
    </>
  );
}

function ShortcutColumn({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { projects, findProject } = useCompany();
  const favorites = useApiQuery(routes.listFavorites, {}).data?.items ?? [];
  const newestProjects = projects
    .filter(({ id, status }) => status === 'active' && !favorites.some(({ targetId }) => targetId === id))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .slice(0, MAX_LISTED_PROJECTS);
  const favoriteRows = favorites.map(({ targetType, targetId, projectId, name }) =>
    targetType === 'folder' ? (
      <Row
        key={targetId}
        icon={FolderIcon}
        title={name}
        details={[findProject(projectId)?.name]}
        to={buildProjectPath(projectId, targetId)}
      />
    ) : (
      <Row
        key={targetId}
        icon={FoldersIcon}
        title={name}
        details={[findProject(projectId)?.address]}
        to={buildProjectPath(projectId)}
      />
    ),
  );
  return (
    <>
      <RowSection title={homeText.dashboard.favorites} rows={favoriteRows} />
      <RowSection
        title={defectText.assignedToMe}
        rows={dashboard.assignedDefects.map((memo) => (
          <MemoRow key={memo.id} memo={memo} />
        ))}
      />
      <RowSection
        title={commonText.tabs.projects}
        rows={newestProjects.map(({ id, name, address }) => (
          <Row key={id} icon={FoldersIcon} title={name} details={[address]} to={buildProjectPath(id)} />
        ))}
      />
    </>
  );
}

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
      <PageLayout title={commonText.tabs.dashboard} maxWidth="none">
        <NoProjectsState />
      </PageLayout>
    );
  return (
    <PageLayout
      title={commonText.tabs.dashboard}
      maxWidth="none"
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
