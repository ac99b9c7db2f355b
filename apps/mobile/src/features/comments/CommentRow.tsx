import { spacing } from '@project-documentation/design-tokens';
import {
  findMentionRanges,
  listMentionCandidates,
  type Comment,
  type CommentFields,
} from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../i18n/use-dates';
import { updateComment } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Avatar, createStyles, HighlightedText, IconButton, joinDetails, Sheet, Stack, Text } from '../../ui';
import type { MemoContext } from '../memos/memo-context';
import { usePeople } from '../people/use-people';
import { CommentInput } from './CommentInput';

interface CommentRowProps {
  comment: Comment;
  context: MemoContext;
  isHighlighted: boolean;
}

export function CommentRow({ comment, context, isHighlighted }: CommentRowProps): ReactNode {
  const { t } = useTranslation('memos');
  const styles = useStyles();
  const { userId } = useAccount();
  const { users, groups, getName } = usePeople();
  const { formatTime } = useDates();
  const [isEditing, setIsEditing] = useState(false);
  const authorName = getName(comment.authorId);
  const isPending = context.memo.pendingIds.includes(comment.id);
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Avatar name={authorName} />
      <Stack fill gap="xs">
        <View>
          <Text variant="label">{authorName}</Text>
          <Text variant="caption">
            {joinDetails([
              isPending ? t('notSent') : formatTime(comment.createdAt),
              comment.editedAt && t('comments.edited'),
            ])}
          </Text>
        </View>
        <HighlightedText
          selectable
          text={comment.body}
          ranges={findMentionRanges(comment.body, listMentionCandidates(users, groups))}
        />
      </Stack>
      {comment.authorId === userId && context.project.status === 'active' && (
        <IconButton icon="pencil" color="textMuted" label={t('comments.edit')} onPress={() => setIsEditing(true)} />
      )}
      {isEditing && <EditCommentSheet comment={comment} context={context} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

function EditCommentSheet({
  comment,
  context,
  onClose,
}: Omit<CommentRowProps, 'isHighlighted'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['memos', 'common']);
  const account = useAccount();
  const [value, setValue] = useState<CommentFields>({ body: comment.body, mentions: comment.mentions });
  return (
    <Sheet title={t('comments.edit')} onClose={onClose}>
      <Stack padding="lg" gap="sm">
        <CommentInput
          context={context}
          label={t('comments.edit')}
          submitLabel={t('common:save')}
          autoFocus
          value={value}
          onChange={setValue}
          onSubmit={(fields) => updateComment(account, comment.memoId, comment.id, fields).then(onClose)}
        />
      </Stack>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  highlighted: { backgroundColor: colors.primaryMuted },
}));
