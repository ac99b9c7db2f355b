import { routes, type Dashboard, type MemoSummary, type NotificationItem } from '@project-documentation/domain';
import { formatMessage, formatNumber } from '@project-documentation/translations';
import { AtSignIcon, BellIcon, CheckCheckIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatTimestamp, language } from '../../i18n/language';
import { homeText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { Row, RowSection, Section } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { MemoCardContent } from '../memo-list/memo-items';
import { useProvideMemoOrder } from '../memos/memo-order';
import { MemoRow } from '../memos/MemoRow';

const TILE_IMAGE_HEIGHT = 132;
const text = homeText.dashboard;

function NotificationRow({ notification }: { notification: NotificationItem }): ReactNode {
  const { getName, findProject } = useCompany();
  const { buildMemoLink } = useUrlParameters();
  const { kind, actorId, commentBody, projectId, memoId, memoTitle, createdAt } = notification;
  const name = getName(actorId);
  return (
    <Row
      icon={kind === 'mention' ? AtSignIcon : BellIcon}
      title={memoTitle}
      excerpt={
        kind === 'mention' || kind === 'comment' ? `${name}: ${commentBody}` : formatMessage(text.kinds[kind], { name })
      }
      details={[findProject(projectId)?.name, formatTimestamp(createdAt)]}
      to={buildMemoLink(memoId)}
    />
  );
}

function UnreadTile({ memo }: { memo: MemoSummary }): ReactNode {
  const { findProject } = useCompany();
  const { buildMemoLink } = useUrlParameters();
  return (
    <Link to={buildMemoLink(memo.id)} className="memo-item memo-card plain-link">
      <MemoCardContent memo={memo} imageHeight={TILE_IMAGE_HEIGHT} caption={findProject(memo.projectId)?.name} />
    </Link>
  );
}

export function NewsColumn({
  dashboard: { newComments, unreadMemos, unreadCount },
}: {
  dashboard: Dashboard;
}): ReactNode {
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

  if (memoIds.size === 0)
    return <EmptyState icon={CheckCheckIcon} title={text.upToDate} message={text.upToDateMessage} />;
  return (
    <>
      <RowSection title={text.mentions} rows={mentions.map(renderNotification)} />
      <RowSection title={text.notifications} rows={notices.map(renderNotification)} />
      <RowSection
        title={text.newComments}
        rows={otherComments.map(({ memo, comment }) => (
          <MemoRow
            key={comment.id}
            memo={memo}
            excerpt={`${getName(comment.authorId)}: ${comment.body}`}
            details={[formatTimestamp(comment.createdAt)]}
          />
        ))}
      />
      {unreadMemos.length > 0 && (
        <Section title={`${text.unreadMemos} · ${formatNumber(unreadCount, language)}`}>
          <div className="memo-tiles">
            {unreadMemos.map((memo) => (
              <UnreadTile key={memo.id} memo={memo} />
            ))}
          </div>
        </Section>
      )}
    </>
  );
}
