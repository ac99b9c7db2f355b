import {
  getAnswerRows,
  getAnswerValues,
  listVisibleFields,
  type Folder,
  type FormAnswer,
  type FormAnswers,
  type FormField,
} from '@project-documentation/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Panel, SectionHeader, Text } from '../../ui';
import { AnswerInput } from './AnswerInput';
import { PhotoInput } from './PhotoInput';
import { RowsInput } from './RowsInput';

interface FormInputsProps {
  folder: Folder;
  fields: FormField[];
  answers: FormAnswers;
  getError: (field: FormField) => string | undefined;
  onChange: (fieldId: string, answer: FormAnswer) => void;
  onSign: (field: FormField) => void;
}

/** Splits the fields at each section heading. */
function groupBySection(fields: FormField[]): { heading?: FormField; fields: FormField[] }[] {
  const groups: { heading?: FormField; fields: FormField[] }[] = [{ fields: [] }];
  for (const field of fields) {
    if (field.type === 'section') groups.push({ heading: field, fields: [] });
    else groups.at(-1)?.fields.push(field);
  }
  return groups.filter((group) => group.fields.length > 0);
}

export function FormInputs({ folder, fields, answers, getError, onChange, onSign }: FormInputsProps): ReactNode {
  const { t } = useTranslation('forms');

  function renderInput(field: FormField): ReactNode {
    const answer = answers[field.id];
    const props = {
      label: field.required ? `${field.label} *` : field.label,
      error: getError(field),
      onChange: (value: FormAnswer) => onChange(field.id, value),
    };
    switch (field.type) {
      case 'section':
        return null;
      case 'rows':
        return <RowsInput key={field.id} {...props} columns={field.columns} rows={getAnswerRows(answer)} />;
      case 'photo':
        return <PhotoInput key={field.id} {...props} folder={folder} memoIds={getAnswerValues(answer)} />;
      case 'signature':
        return (
          <Field key={field.id} label={field.label}>
            <Button
              label={t('sign')}
              accessibilityLabel={t('signAs', { label: field.label })}
              icon="signature"
              variant="secondary"
              onPress={() => onSign(field)}
            />
          </Field>
        );
      default:
        return <AnswerInput key={field.id} {...props} field={field} answer={answer} />;
    }
  }

  return groupBySection(listVisibleFields(fields, answers)).map((group) => (
    <Fragment key={group.heading?.id ?? ''}>
      {group.heading && <SectionHeader title={group.heading.label} />}
      <Panel>
        {group.fields.map(renderInput)}
        {group.fields.some(({ type }) => type === 'signature') && <Text variant="caption">{t('signingLocks')}</Text>}
      </Panel>
    </Fragment>
  ));
}
