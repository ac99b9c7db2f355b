import type { CommentFields } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createComment } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDraft } from '../../runtime/use-draft';
import type { MemoContext } from '../memos/memo-context';
import { CommentInput } from './CommentInput';

export function CommentComposer({
  context,
  onSent,
}: {
  context: MemoContext;
  onSent: (commentId: string) => void;
}): ReactNode {
  const { t } = useTranslation('memos');
  const account = useAccount();
  const draft = useDraft<CommentFields>(`comment:${context.memo.id}`, { body: '', mentions: [] });

  async function sendComment(fields: CommentFields): Promise<void> {
    onSent(await createComment(account, context.memo.id, fields));
    await draft.clear();
  }

  return (
    <CommentInput
      context={context}
      label={t('comments.write')}
      submitLabel={t('comments.send')}
      value={draft.value}
      onChange={draft.setValue}
      onSubmit={sendComment}
    />
  );
}
