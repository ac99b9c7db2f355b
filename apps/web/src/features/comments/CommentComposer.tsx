import { Alert, Button, Combobox, Group, Stack, Textarea, useCombobox } from '@mantine/core';
import {
  findMentionRanges,
  listMentionCandidates,
  listMentionedUserIds,
  listReaderIds,
  resolveMentions,
  suggestMentions,
  type CommentFields,
} from '@project-documentation/domain';
import { describeError, formatMessage } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import { UserIcon, UsersIcon } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { accessText, memoText } from '../../i18n/texts';
import type { MemoContext } from '../memos/memo-context';

const MAX_SUGGESTIONS = 6;

interface CommentComposerProps extends MemoContext {
  value: CommentFields;
  submitLabel: string;
  onChange: (value: CommentFields) => void;
  onSubmit: (value: CommentFields) => Promise<unknown>;
  children?: ReactNode;
}

export function CommentComposer({
  memo,
  projectData,
  value,
  submitLabel,
  onChange,
  onSubmit,
  children,
}: CommentComposerProps): ReactNode {
  const { users, groups, currentUser, getName } = useCompany();
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const [cursorIndex, setCursorIndex] = useState(0);
  const { body } = value;
  const candidates = listMentionCandidates(users, groups);
  const suggestion = suggestMentions(body, cursorIndex, candidates);
  const combobox = useCombobox({
    opened: suggestion !== null,
    onOpenedChange: (isOpen) => isOpen || setCursorIndex(0),
  });
  const { selectFirstOption } = combobox;
  useEffect(() => {
    // The dropdown mounts one frame after it opens.
    const frame = requestAnimationFrame(selectFirstOption);
    return () => cancelAnimationFrame(frame);
  }, [selectFirstOption, cursorIndex]);

  // A picked name that the author has deleted again is no mention.
  const writtenIds = findMentionRanges(body, candidates).flatMap((range) => range.candidates.map(({ id }) => id));
  const mentions = resolveMentions(
    body,
    value.mentions.filter(({ id }) => writtenIds.includes(id)),
    candidates,
  );
  const readerIds = listReaderIds(projectData.audience, projectData.findFolder(memo.folderId)?.pathIds ?? []);
  const unreachableIds = listMentionedUserIds(mentions, groups, currentUser.id).filter((id) => !readerIds.has(id));
  const { mutate: submitComment, isPending, error } = useMutation({ mutationFn: () => onSubmit({ body, mentions }) });
  const canSubmit = body.trim() !== '' && !isPending;

  function insertMention(candidateId: string): void {
    const candidate = candidates.find(({ id }) => id === candidateId);
    const input = inputRef.current;
    if (!candidate || !suggestion || !input) return;
    input.setRangeText(`@${candidate.name} `, suggestion.start, cursorIndex, 'end');
    onChange({ body: input.value, mentions: [...value.mentions, { type: candidate.type, id: candidate.id }] });
    setCursorIndex(0);
  }

  return (
    <Stack gap={8}>
      <Combobox store={combobox} position="top" shadow="md" onOptionSubmit={insertMention}>
        <Combobox.Target withKeyboardNavigation={suggestion !== null}>
          <Textarea
            ref={inputRef}
            autosize
            minRows={2}
            maxRows={10}
            aria-label={memoText.comments.write}
            placeholder={memoText.comments.write}
            readOnly={isPending}
            error={error && describeError(error, language)}
            value={body}
            onChange={({ target }) => {
              onChange({ ...value, body: target.value });
              setCursorIndex(target.selectionStart);
            }}
            onKeyDown={(event) =>
              event.key === 'Enter' && (event.ctrlKey || event.metaKey) && canSubmit && submitComment()
            }
          />
        </Combobox.Target>
        <Combobox.Dropdown>
          <Combobox.Options aria-label={accessText.userOrGroup}>
            {suggestion?.candidates.slice(0, MAX_SUGGESTIONS).map(({ id, name, type }) => (
              <Combobox.Option key={id} value={id}>
                <Group gap={8}>
                  {type === 'group' ? <UsersIcon size={16} /> : <UserIcon size={16} />}
                  {name}
                </Group>
              </Combobox.Option>
            ))}
          </Combobox.Options>
        </Combobox.Dropdown>
      </Combobox>
      {unreachableIds.length > 0 && (
        <Alert color="warning">
          {formatMessage(memoText.comments.unreachable, { names: unreachableIds.map(getName).join(', ') })}
        </Alert>
      )}
      <Group justify="end" gap={8}>
        {children}
        <Button size="xs" variant="filled" disabled={!canSubmit} loading={isPending} onClick={() => submitComment()}>
          {submitLabel}
        </Button>
      </Group>
    </Stack>
  );
}
