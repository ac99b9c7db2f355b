import {
  formatDecimalInput,
  getAnswerValues,
  parseDecimal,
  toggleItem,
  YES_NO_ANSWERS,
  type FormAnswer,
  type FormColumn,
  type FormField,
  type FormFieldType,
} from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import {
  Chip,
  ChipGroup,
  DateField,
  Field,
  getChoiceIcon,
  IconButton,
  SegmentedControl,
  Text,
  TextField,
} from '../../ui';

interface AnswerInputProps<Type extends FormFieldType = FormColumn['type'] | 'multipleChoice'> {
  field: Extract<FormField, { type: Type }>;
  label: string;
  answer: FormAnswer | undefined;
  error?: string;
  onChange: (answer: FormAnswer) => void;
}

/** The control for one value: an answer, or a cell of repeating rows. A second tap on a choice clears it. */
export function AnswerInput(props: AnswerInputProps): ReactNode {
  const { field, label, answer, error, onChange } = props;
  const { t } = useTranslation('forms');
  const text = typeof answer === 'string' && answer !== '' ? answer : null;
  const toggleChoice = (value: string): void => onChange(value === text ? null : value);

  switch (field.type) {
    case 'text':
      return (
        <TextField
          label={label}
          error={error}
          multiline={field.multiline}
          minLineCount={2}
          value={text ?? ''}
          onChangeText={onChange}
        />
      );
    case 'number':
      return <NumberInput {...props} field={field} />;
    case 'date':
    case 'time':
      return <DateField mode={field.type} label={label} error={error} value={text} onChange={onChange} />;
    case 'yesNo':
      return (
        <Field label={label} error={error}>
          <SegmentedControl<string>
            options={YES_NO_ANSWERS.map((value) => ({ value, label: t(`answers.${value}`) }))}
            value={text ?? undefined}
            onChange={toggleChoice}
          />
        </Field>
      );
    case 'singleChoice':
    case 'multipleChoice': {
      const isMultiple = field.type === 'multipleChoice';
      const values = isMultiple ? getAnswerValues(answer) : [text];
      return (
        <Field label={label} error={error}>
          <ChipGroup>
            {field.options.map((option) => (
              <Chip
                key={option}
                label={option}
                icon={getChoiceIcon(isMultiple ? 'checkbox' : 'radio', values.includes(option))}
                isSelected={values.includes(option)}
                onPress={() =>
                  isMultiple ? onChange(toggleItem(getAnswerValues(answer), option)) : toggleChoice(option)
                }
              />
            ))}
          </ChipGroup>
        </Field>
      );
    }
  }
}

/** Text that is no number stays in the answer as text, so that the draft keeps it and saving refuses it. */
function NumberInput({ field, label, answer, error, onChange }: AnswerInputProps<'number'>): ReactNode {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const [typedText, setTypedText] = useState('');
  const toAnswer = (input: string): FormAnswer => {
    const result = parseDecimal(input, language);
    return result.error ? input : result.value;
  };
  const storedText =
    typeof answer === 'number' ? formatDecimalInput(answer, language) : typeof answer === 'string' ? answer : '';
  // The typed text keeps a trailing comma or zero, as long as it still stands for the answer.
  const text = toAnswer(typedText) === (answer ?? null) ? typedText : storedText;
  const numberError = text === '-' ? undefined : parseDecimal(text, language).error;

  function handleTextChange(input: string): void {
    setTypedText(input);
    onChange(toAnswer(input));
  }

  // The decimal keypad of iOS has no minus key.
  const trailing = (
    <>
      <Text color="textMuted">{field.unit}</Text>
      <IconButton
        icon="diff"
        color="textMuted"
        label={t('changeSign')}
        onPress={() => handleTextChange(text.startsWith('-') ? text.slice(1) : `-${text}`)}
      />
    </>
  );
  return (
    <TextField
      label={label}
      error={numberError ? t(`numberErrors.${numberError}`) : error}
      inputMode="decimal"
      value={text}
      onChangeText={handleTextChange}
      trailing={trailing}
    />
  );
}
