import { spacing } from '@project-documentation/design-tokens';
import {
  findMentionRanges,
  listMentionCandidates,
  resolveMentions,
  suggestMentions,
  type CommentFields,
  type MentionCandidate,
} from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Chip, ChipBar, IconButton, TextField } from '../../ui';
import type { MemoContext } from '../memos/memo-context';
import { usePeople } from '../people/use-people';
import { UnreachableNotice } from './UnreachableNotice';

const MAX_SUGGESTION_COUNT = 20;

interface CommentInputProps {
  context: MemoContext;
  label: string;
  submitLabel: string;
  autoFocus?: boolean;
  /** `mentions` are the suggestions that the user picked. */
  value: CommentFields;
  onChange: (value: CommentFields) => void;
  onSubmit: (fields: CommentFields) => Promise<void>;
}

/** A text input with @-autocomplete. */
export function CommentInput({
  context,
  label,
  submitLabel,
  autoFocus,
  value,
  onChange,
  onSubmit,
}: CommentInputProps): ReactNode {
  const language = useLanguage();
  const { users, groups } = usePeople();
  const submission = useMutation({ mutationFn: onSubmit });
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const { body } = value;
  const candidates = listMentionCandidates(users, groups);
  const suggestion = suggestMentions(body, cursorIndex, candidates);
  // A picked name that the user has since deleted from the text is no mention.
  const namedCandidates = findMentionRanges(body, candidates).flatMap((range) => range.candidates);
  const mentions = resolveMentions(body, value.mentions, namedCandidates);

  function insertMention(start: number, { type, id, name }: MentionCandidate): void {
    onChange({
      body: `${body.slice(0, start)}@${name} ${body.slice(cursorIndex).trimStart()}`,
      mentions: [...mentions, { type, id }],
    });
    setCursorIndex(Infinity);
  }

  return (
    <>
      <UnreachableNotice context={context} mentions={mentions} />
      {suggestion && (
        <View style={styles.suggestions}>
          <ChipBar>
            {suggestion.candidates.slice(0, MAX_SUGGESTION_COUNT).map((candidate) => (
              <Chip
                key={candidate.id}
                label={candidate.name}
                icon={candidate.type === 'group' ? 'users' : 'user'}
                onPress={() => insertMention(suggestion.start, candidate)}
              />
            ))}
          </ChipBar>
        </View>
      )}
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        multiline
        minLineCount={1}
        autoFocus={autoFocus}
        value={body}
        error={submission.error ? describeError(submission.error, language) : undefined}
        onChangeText={(text) => onChange({ ...value, body: text })}
        onSelectionChange={(event) => setCursorIndex(event.nativeEvent.selection.end)}
        trailing={
          <IconButton
            icon="send-horizontal"
            label={submitLabel}
            isDisabled={body.trim() === '' || submission.isPending}
            onPress={() => submission.mutate({ body, mentions })}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { marginHorizontal: -spacing.lg } });
