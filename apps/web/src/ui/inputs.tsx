import { Select, Textarea, TextInput, type ComboboxItem, type SelectProps } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { splitLines } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { CheckIcon, CopyIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { commonText, formText } from '../i18n/texts';
import { IconButton } from './buttons';

export function listLabelOptions(labels: Record<string, string>): ComboboxItem[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function listEntityOptions(
  entities: ({ id: string } & ({ name: string } | { displayName: string }))[],
): ComboboxItem[] {
  return entities.map((entity) => ({ value: entity.id, label: 'name' in entity ? entity.name : entity.displayName }));
}

export const markOptional = (label: string): string => formatMessage(commonText.optional, { label });

interface EnumSelectProps<Value extends string> extends Omit<SelectProps, 'value' | 'onChange'> {
  labels: Record<Value, string>;
  value?: NoInfer<Value>;
  onChange: (value: Value) => void;
}

/** Chooses one key of `labels`. */
export function EnumSelect<Value extends string>({ labels, onChange, ...props }: EnumSelectProps<Value>): ReactNode {
  return (
    <Select<string>
      data={listLabelOptions(labels)}
      allowDeselect={false}
      onChange={(value) => onChange(value as Value)}
      {...props}
    />
  );
}

export function CopyField({
  label,
  value,
  description,
}: {
  label: string;
  value: string;
  description?: string;
}): ReactNode {
  const { copied, copy } = useClipboard();
  const button = (
    <IconButton
      icon={copied ? CheckIcon : CopyIcon}
      label={copied ? commonText.copied : commonText.copy}
      size={28}
      onClick={() => copy(value)}
    />
  );
  return (
    <TextInput
      readOnly
      label={label}
      description={description}
      value={value}
      onFocus={(event) => event.target.select()}
      rightSection={button}
      rightSectionPointerEvents="all"
    />
  );
}

interface LinesInputProps {
  label: string;
  error?: ReactNode;
  value?: string[];
  onChange: (lines: string[]) => void;
}

/** Edits a list as text with one entry per line. */
export function LinesInput({ label, error, value = [], onChange }: LinesInputProps): ReactNode {
  // While the input has the focus, it keeps the empty lines and spaces that the list drops.
  const [typedText, setTypedText] = useState<string | null>(null);
  const changeText = (text: string): void => {
    setTypedText(text);
    onChange(splitLines(text));
  };
  return (
    <Textarea
      label={label}
      description={formText.templates.onePerLine}
      error={error}
      autosize
      minRows={3}
      maxRows={16}
      value={typedText ?? value.join('\n')}
      onChange={(event) => changeText(event.target.value)}
      onBlur={() => setTypedText(null)}
    />
  );
}
