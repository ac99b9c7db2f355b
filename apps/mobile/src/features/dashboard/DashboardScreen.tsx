import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshControl } from '../../api/use-refresh-control';
import { markAllAsRead } from '../../outbox/user-state-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { EmptyState, Header, IconButton, PendingState, Row, ScrollScreen, useDialogs } from '../../ui';
import { useCaptureFolders } from '../folders/folder-hooks';
import { useOwnPrincipalIds, usePeople } from '../people/use-people';
import { NoProjectsState } from '../projects/NoProjectsState';
import { useProjects } from '../projects/use-projects';
import { CaptureBar } from './CaptureBar';
import { listActivities, listAssignedDefects, listUnreadMemos, type DashboardMemo } from './dashboard-queries';
import { FailedUploadsBanner } from './FailedUploadsBanner';
import { Favorites } from './Favorites';
import { MemoSection } from './MemoSection';
import { NearbyProject } from './NearbyProject';

/** Reading the listed memos makes room for older ones. */
const MAX_MEMO_COUNT = 50;

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const query = useProjects();
  const projects = query.data;
  const canCapture = useCaptureFolders().length > 0;
  return (
    <ScrollScreen refreshControl={refreshControl} footer={canCapture && <CaptureBar />}>
      <Header title={t('tabs.dashboard')}>
        <IconButton icon="search" label={t('search')} onPress={() => navigation.navigate('Search')} />
      </Header>
      <FailedUploadsBanner />
      {!projects && <PendingState query={query} />}
      {projects?.length === 0 && <NoProjectsState />}
      {projects && projects.length > 0 && (
        <>
          <InvitePrompt />
          <NearbyProject projects={projects} />
          <Favorites projects={projects} />
          <Inbox />
        </>
      )}
    </ScrollScreen>
  );
}

/** The next step for the founder of a new company. */
function InvitePrompt(): ReactNode {
  const { t } = useTranslation(['home', 'admin']);
  const navigation = useNavigation();
  if (usePeople().users.length !== 1) return null;
  return (
    <Row
      icon="user-plus"
      title={t('admin:invites.invite')}
      subtitle={t('dashboard.inviteHint')}
      onPress={() => navigation.navigate('Invite')}
    />
  );
}

function omitListedMemos(items: DashboardMemo[], listedItems: DashboardMemo[]): DashboardMemo[] {
  const listedIds = new Set(listedItems.map(({ card }) => card.id));
  return items.filter(({ card }) => !listedIds.has(card.id));
}

/** Lists each memo once, in the first section that it belongs to. */
function Inbox(): ReactNode {
  const { t } = useTranslation(['home', 'defects']);
  const account = useAccount();
  const ownIds = useOwnPrincipalIds();
  const { runAction, showConfirmation } = useDialogs();
  const query = useDatabaseQuery({
    key: ['inbox', ownIds],
    topics: ['memos', 'projects'],
    keepsPreviousData: true,
    query: async (reader) => ({
      activities: await listActivities(reader, account.userId, MAX_MEMO_COUNT),
      defects: await listAssignedDefects(reader, ownIds, MAX_MEMO_COUNT),
      unreadMemos: await listUnreadMemos(reader, MAX_MEMO_COUNT),
    }),
  });
  if (!query.data) return <PendingState query={query} />;

  const { activities } = query.data;
  const defects = omitListedMemos(query.data.defects, activities);
  const unreadMemos = omitListedMemos(query.data.unreadMemos, [...activities, ...defects]);
  const mentions = activities.filter(({ kind }) => kind === 'mention');
  const comments = activities.filter(({ kind }) => kind === 'comment');
  const notifications = activities.filter(({ kind }) => kind !== 'mention' && kind !== 'comment');

  function clearInbox(): void {
    const title = t('dashboard.markAllAsRead');
    const onConfirm = (): Promise<void> => markAllAsRead(account);
    if (mentions.length === 0) runAction(onConfirm);
    else showConfirmation({ title, message: t('dashboard.markAllAsReadMessage'), confirmLabel: title, onConfirm });
  }

  return (
    <>
      <MemoSection title={t('dashboard.mentions')} items={mentions} />
      <MemoSection title={t('dashboard.notifications')} items={notifications} />
      <MemoSection title={t('defects:assignedToMe')} items={defects} />
      <MemoSection title={t('dashboard.newComments')} items={comments} />
      <MemoSection title={t('dashboard.unreadMemos')} items={unreadMemos} />
      {activities.length + query.data.unreadMemos.length > 0 ? (
        <Row icon="check-check" color="primary" title={t('dashboard.markAllAsRead')} onPress={clearInbox} />
      ) : (
        <EmptyState icon="check-check" title={t('dashboard.upToDate')} message={t('dashboard.upToDateMessage')} />
      )}
    </>
  );
}
