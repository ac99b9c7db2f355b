import { Box, Button, Checkbox, Group, Image, Input, Stack, Text } from '@mantine/core';
import {
  getAnswerRows,
  getAnswerValues,
  listVisibleFields,
  type FormAnswer,
  type FormAnswers,
  type FormField,
  type OperationOfType,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { describeAnswer } from '@project-documentation/translations/describe-answer';
import { SignatureIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { language } from '../../i18n/language';
import { formText } from '../../i18n/texts';
import { ChosenPhoto, PhotoInput } from './PhotoInput';
import { RowsInput } from './RowsInput';
import { ScalarInput } from './ScalarInput';

interface FormFieldsProps {
  fields: FormField[];
  answers: FormAnswers;
  /** The answers are read-only once there is one. */
  signatures?: OperationOfType<'formSignature'>[];
  projectId?: string;
  onChange: (answers: FormAnswers) => void;
  onSign?: (field: FormField) => void;
}

function SignedAnswer({ field, answer }: { field: FormField; answer: FormAnswer | undefined }): ReactNode {
  const photoIds = field.type === 'photo' ? getAnswerValues(answer) : [];
  return (
    <div>
      <Text c="dimmed">{field.label}</Text>
      {photoIds.length > 0 ? (
        <Group gap={8} mt={4}>
          {photoIds.map((memoId) => (
            <ChosenPhoto key={memoId} memoId={memoId} />
          ))}
        </Group>
      ) : (
        <Text className="user-text">{describeAnswer(field, answer, language) || '–'}</Text>
      )}
    </div>
  );
}

function FormFieldInput({
  field,
  answers,
  signatures = [],
  projectId,
  onChange,
  onSign,
}: FormFieldsProps & { field: FormField }): ReactNode {
  const answer = answers[field.id];
  const changeAnswer = (value: FormAnswer): void => onChange({ ...answers, [field.id]: value });

  if (field.type === 'section')
    return (
      <Box component="h3" className="section section-title" px={0} pb={0} mt={8}>
        {field.label}
      </Box>
    );
  if (field.type === 'signature') {
    const signature = signatures.find(({ fieldId }) => fieldId === field.id);
    if (!signature)
      return (
        <Button
          variant="default"
          mr="auto"
          leftSection={<SignatureIcon size={16} />}
          disabled={!onSign}
          onClick={() => onSign?.(field)}
        >
          {formatMessage(formText.signAs, { label: field.label })}
        </Button>
      );
    return (
      <Input.Wrapper label={field.label} labelElement="div" description={signature.signerName}>
        <Image
          w={250}
          mb={4}
          className="signature-canvas"
          alt={formText.signed}
          src={`data:image/png;base64,${signature.pngBase64}`}
        />
      </Input.Wrapper>
    );
  }
  if (signatures.length > 0) return <SignedAnswer field={field} answer={answer} />;

  switch (field.type) {
    case 'rows':
      return <RowsInput field={field} rows={getAnswerRows(answer)} onChange={changeAnswer} />;
    case 'photo':
      return (
        <PhotoInput field={field} projectId={projectId} memoIds={getAnswerValues(answer)} onChange={changeAnswer} />
      );
    case 'multipleChoice':
      return (
        <Checkbox.Group
          label={field.label}
          withAsterisk={field.required}
          value={getAnswerValues(answer)}
          onChange={changeAnswer}
        >
          <Group mt={4}>
            {[...new Set(field.options)].map((option) => (
              <Checkbox key={option} value={option} label={option} />
            ))}
          </Group>
        </Checkbox.Group>
      );
    default:
      return <ScalarInput field={field} value={Array.isArray(answer) ? null : answer} onChange={changeAnswer} />;
  }
}

export function FormFields(props: FormFieldsProps): ReactNode {
  return (
    <Stack>
      {listVisibleFields(props.fields, props.answers).map((field) => (
        <FormFieldInput key={field.id} {...props} field={field} />
      ))}
    </Stack>
  );
}
