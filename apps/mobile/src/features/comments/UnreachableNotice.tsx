import { listMentionedUserIds, listReaderIds, type Mention } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/runtime-context';
import { Banner } from '../../ui';
import { useProjectAudience } from '../folders/folder-hooks';
import type { MemoContext } from '../memos/memo-context';
import { usePeople } from '../people/use-people';

/** Names the mentioned or assigned people who cannot read the memo. */
export function UnreachableNotice({ context, mentions }: { context: MemoContext; mentions: Mention[] }): ReactNode {
  const { t } = useTranslation('memos');
  const { userId } = useAccount();
  const { users, groups } = usePeople();
  const audience = useProjectAudience(context.project);
  if (!audience || mentions.length === 0) return null;

  const readerIds = listReaderIds(audience, context.folder.pathIds);
  const mentionedIds = listMentionedUserIds(mentions, groups, userId);
  const names = users
    .filter(({ id, active }) => active && mentionedIds.includes(id) && !readerIds.has(id))
    .map(({ displayName }) => displayName);
  return names.length > 0 && <Banner tone="warning" message={t('comments.unreachable', { names: names.join(', ') })} />;
}
