import { Button, Group, Stack, Text } from '@mantine/core';
import {
  findMentionRanges,
  listMentionCandidates,
  routes,
  type Comment,
  type CommentFields,
} from '@project-documentation/domain';
import { PencilIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { v4 as createId } from 'uuid';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { useDraft } from '../../api/use-draft';
import { formatTimestamp } from '../../i18n/language';
import { commonText, desktopText, memoText } from '../../i18n/texts';
import { IconButton } from '../../ui/buttons';
import { RangeText } from '../../ui/RangeText';
import type { MemoContext } from '../memos/memo-context';
import { CommentComposer } from './CommentComposer';

const COMMENTS_PER_PAGE = 50;

function CommentRow({ comment, ...context }: MemoContext & { comment: Comment }): ReactNode {
  const { users, groups, currentUser, getName } = useCompany();
  const [editedFields, setEditedFields] = useState<CommentFields | null>(null);
  const { id, body, authorId, createdAt, editedAt } = comment;
  const canEdit = authorId === currentUser.id && context.writeLevel !== null;

  if (editedFields) {
    return (
      <CommentComposer
        {...context}
        value={editedFields}
        submitLabel={commonText.save}
        onChange={setEditedFields}
        onSubmit={(fields) =>
          sendChange(routes.updateComment, { params: { id }, body: fields }).then(() => setEditedFields(null))
        }
      >
        <Button size="xs" variant="default" onClick={() => setEditedFields(null)}>
          {commonText.cancel}
        </Button>
      </CommentComposer>
    );
  }
  return (
    <article className="comment">
      <Group gap={8} wrap="nowrap">
        <Text fw={600} truncate>
          {getName(authorId)}
        </Text>
        <Text size="xs" c="dimmed" flex="1 0 auto">
          {formatTimestamp(createdAt)}
          {editedAt && ` · ${memoText.comments.edited}`}
        </Text>
        {canEdit && (
          <IconButton
            icon={PencilIcon}
            size={24}
            p={4}
            label={memoText.comments.edit}
            onClick={() => setEditedFields(comment)}
          />
        )}
      </Group>
      <Text className="user-text">
        <RangeText
          text={body}
          ranges={findMentionRanges(body, listMentionCandidates(users, groups))}
          component="strong"
        />
      </Text>
    </article>
  );
}

function NewComment(context: MemoContext): ReactNode {
  // The key changes with the text, so sending again after a lost response adds no second comment.
  const [draft, setDraft, clearDraft] = useDraft<{ fields: CommentFields; idempotencyKey: string }>(
    `comment:${context.memo.id}`,
  );
  const sendComment = (body: CommentFields): Promise<void> =>
    sendChange(routes.createComment, {
      params: { id: context.memo.id },
      body,
      idempotencyKey: draft?.idempotencyKey,
    }).then(clearDraft);
  return (
    <CommentComposer
      {...context}
      value={draft?.fields ?? { body: '', mentions: [] }}
      submitLabel={memoText.comments.send}
      onChange={(fields) => setDraft({ fields, idempotencyKey: createId() })}
      onSubmit={sendComment}
    />
  );
}

export function CommentThread(context: MemoContext): ReactNode {
  const [visibleCount, setVisibleCount] = useState(COMMENTS_PER_PAGE);
  const { comments } = context.memo;
  return (
    <Stack>
      {comments.length === 0 && <Text c="dimmed">{memoText.comments.empty}</Text>}
      {comments.length > visibleCount && (
        <Button size="xs" variant="default" onClick={() => setVisibleCount(visibleCount * 2)}>
          {desktopText.earlierComments}
        </Button>
      )}
      {comments.slice(-visibleCount).map((comment) => (
        <CommentRow key={comment.id} {...context} comment={comment} />
      ))}
      {context.writeLevel && <NewComment {...context} />}
    </Stack>
  );
}
