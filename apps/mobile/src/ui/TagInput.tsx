import { LIMITS, normalizeTags } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from './Chip';
import { TextField } from './Field';
import { Stack } from './Stack';

const MAX_SUGGESTION_COUNT = 8;

interface TagInputProps {
  value: string[];
  onChange: (tags: string[]) => void;
  /** Most relevant first. */
  suggestions?: string[];
  error?: string;
}

/** The text being typed is already the last element of value, so saving without pressing Return keeps it. */
export function TagInput({ value, onChange, suggestions = [], error }: TagInputProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const completedTags = text !== '' && value.at(-1) === text ? value.slice(0, -1) : value;
  const matchingSuggestions = suggestions
    .filter((tag) => !completedTags.includes(tag) && tag.includes(text.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);

  function updateTags(tags: string[], nextText: string): void {
    setText(nextText);
    onChange(nextText === '' ? normalizeTags(tags) : [...normalizeTags(tags), nextText]);
  }

  function handleTextChange(input: string): void {
    // A comma after a digit is a decimal comma, as in "1,5 mm".
    const parts = input.split(/(?<!\d),\s*|,\s+/);
    updateTags([...completedTags, ...parts.slice(0, -1)], parts.at(-1) ?? '');
  }

  return (
    <Stack gap="xs">
      <TextField
        label={t('tags')}
        placeholder={t('addTag')}
        error={error}
        value={text}
        onChangeText={handleTextChange}
        onSubmitEditing={() => updateTags(value, '')}
        submitBehavior="submit"
        autoCapitalize="none"
        returnKeyType="done"
      />
      <ChipGroup>
        {completedTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={t('removeItem', { name: tag })}
            trailingIcon="x"
            isSelected
            onPress={() =>
              updateTags(
                completedTags.filter((other) => other !== tag),
                text,
              )
            }
          />
        ))}
        {completedTags.length < LIMITS.maxTagsPerMemo &&
          matchingSuggestions.map((tag) => (
            <Chip key={tag} label={tag} icon="plus" onPress={() => updateTags([...completedTags, tag], '')} />
          ))}
      </ChipGroup>
    </Stack>
  );
}
