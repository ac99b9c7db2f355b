import { Group, Radio, Select, Text, Textarea, TextInput } from '@mantine/core';
import {
  formatDecimalInput,
  LIMITS,
  parseDecimal,
  YES_NO_ANSWERS,
  type FormAnswerRow,
  type FormColumn,
} from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { language } from '../../i18n/language';
import { formText } from '../../i18n/texts';
import { listLabelOptions } from '../../ui/inputs';

const SHORT_INPUT_STYLES = { wrapper: { maxWidth: 180 } };

type ScalarAnswer = FormAnswerRow[string];

interface ScalarInputProps {
  field: FormColumn;
  value: ScalarAnswer | undefined;
  /** In a table, the column heading is the visible label. */
  isCell?: boolean;
  onChange: (value: ScalarAnswer) => void;
}

/** Text that is no number stays in the answers as text, where isValidAnswer keeps it from being saved. */
function DecimalInput({
  value,
  unit,
  onChange,
  ...labelProps
}: Pick<ScalarInputProps, 'value' | 'onChange'> & { unit?: string }): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? (typeof value === 'number' ? formatDecimalInput(value, language) : (value ?? ''));
  const { error } = parseDecimal(text, language);

  function changeText(nextText: string): void {
    const result = parseDecimal(nextText, language);
    setTypedText(nextText);
    onChange(result.error ? nextText : result.value);
  }

  return (
    <TextInput
      {...labelProps}
      inputMode="decimal"
      styles={SHORT_INPUT_STYLES}
      value={text}
      error={typedText === null && error && formText.numberErrors[error]}
      rightSection={unit && <Text c="dimmed">{unit}</Text>}
      rightSectionWidth={`${(unit?.length ?? 0) + 2}ch`}
      onChange={(event) => changeText(event.target.value)}
      onBlur={() => setTypedText(null)}
    />
  );
}

export function ScalarInput({ field, value, isCell, onChange }: ScalarInputProps): ReactNode {
  const labelProps = isCell ? { 'aria-label': field.label } : { label: field.label, withAsterisk: field.required };
  const text = String(value ?? '');
  switch (field.type) {
    case 'number':
      return <DecimalInput {...labelProps} unit={field.unit} value={value} onChange={onChange} />;
    case 'singleChoice':
      return (
        <Select {...labelProps} clearable data={[...new Set(field.options)]} value={text || null} onChange={onChange} />
      );
    case 'yesNo':
      if (isCell)
        return (
          <Select {...labelProps} data={listLabelOptions(formText.answers)} value={text || null} onChange={onChange} />
        );
      return (
        <Radio.Group {...labelProps} value={text} onChange={onChange}>
          <Group mt={4}>
            {YES_NO_ANSWERS.map((answer) => (
              <Radio key={answer} value={answer} label={formText.answers[answer]} />
            ))}
          </Group>
        </Radio.Group>
      );
    case 'text':
      return (
        <Textarea
          {...labelProps}
          autosize
          minRows={field.multiline && !isCell ? 3 : 1}
          maxLength={LIMITS.maxDescriptionLength}
          value={text}
          onChange={(event) => onChange(event.target.value)}
        />
      );
    default:
      return (
        <TextInput
          {...labelProps}
          type={field.type}
          styles={SHORT_INPUT_STYLES}
          value={text}
          onChange={(event) => onChange(event.target.value)}
        />
      );
  }
}
