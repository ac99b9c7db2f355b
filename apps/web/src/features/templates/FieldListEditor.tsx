import { Checkbox, Group, Input, Select, Stack, TextInput } from '@mantine/core';
import {
  createFormField,
  FORM_COLUMN_TYPES,
  FORM_FIELD_TYPES,
  listConditionSources,
  listConditionValues,
  moveItem,
  removeItem,
  replaceItem,
  type FormColumn,
  type FormField,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { PlusIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { formText } from '../../i18n/texts';
import { ActionMenu } from '../../ui/ActionMenu';
import { AddButton, OrderButtons } from '../../ui/buttons';
import { findNestedError } from '../../ui/form-errors';
import { LinesInput } from '../../ui/inputs';

const text = formText.templates;

interface FieldListEditorProps {
  fields: FormField[];
  /** Where the list lies in the form's values. Anything but `fields` is the column list of repeating rows. */
  path: string;
  errors: Record<string, ReactNode>;
  onChange: (fields: FormField[]) => void;
}

function ConditionSelect({
  field,
  sources,
  onChange,
}: {
  field: FormField;
  sources: FormField[];
  onChange: (field: FormField) => void;
}): ReactNode {
  const answerLabels: Record<string, string> = formText.answers;
  const getKey = ({ fieldId, value }: NonNullable<FormField['dependsOn']>): string => `${fieldId}=${value}`;
  const options = sources.flatMap((source) =>
    [...new Set(listConditionValues(source))].map((value) => {
      const dependsOn = { fieldId: source.id, value };
      return {
        dependsOn,
        value: getKey(dependsOn),
        label: formatMessage(text.conditionValue, {
          label: source.label,
          value: source.type === 'yesNo' ? answerLabels[value] : value,
        }),
      };
    }),
  );
  return (
    <Select
      size="xs"
      clearable
      label={text.condition}
      placeholder={text.always}
      data={options}
      value={field.dependsOn ? getKey(field.dependsOn) : null}
      onChange={(key) => onChange({ ...field, dependsOn: options.find(({ value }) => value === key)?.dependsOn })}
    />
  );
}

export function FieldListEditor({ fields, path, errors, onChange }: FieldListEditorProps): ReactNode {
  const isColumnList = path !== 'fields';

  function renderField(field: FormField, index: number): ReactNode {
    const changeField = (nextField: FormField): void => onChange(replaceItem(fields, index, nextField));
    const sources = isColumnList ? [] : listConditionSources(fields, index);
    return (
      <Stack
        key={field.id}
        role="group"
        aria-label={formText.fieldTypes[field.type]}
        gap={8}
        p="sm"
        pt={4}
        bd="1px solid var(--border)"
      >
        <Group justify="space-between">
          <span className="section-title">{formText.fieldTypes[field.type]}</span>
          <OrderButtons
            index={index}
            count={fields.length}
            onMove={(offset) => onChange(moveItem(fields, index, offset))}
            onRemove={() => onChange(removeItem(fields, index))}
          />
        </Group>
        <Group gap="sm">
          <TextInput
            flex={1}
            autoFocus={field.label === ''}
            aria-label={text.label}
            placeholder={text.label}
            value={field.label}
            error={errors[`${path}.${index}.label`]}
            onChange={(event) => changeField({ ...field, label: event.target.value })}
          />
          {field.type === 'number' && (
            <TextInput
              w={80}
              aria-label={text.unit}
              placeholder={text.unit}
              value={field.unit ?? ''}
              error={errors[`${path}.${index}.unit`]}
              onChange={(event) => changeField({ ...field, unit: event.target.value })}
            />
          )}
          {field.type === 'text' && (
            <Checkbox
              label={text.multiline}
              checked={field.multiline ?? false}
              onChange={(event) => changeField({ ...field, multiline: event.target.checked })}
            />
          )}
          {!isColumnList && field.type !== 'section' && field.type !== 'signature' && (
            <Checkbox
              label={text.required}
              checked={field.required ?? false}
              onChange={(event) => changeField({ ...field, required: event.target.checked })}
            />
          )}
        </Group>
        {'options' in field && (
          <LinesInput
            label={text.options}
            value={field.options}
            error={findNestedError(errors, `${path}.${index}.options`)}
            onChange={(options) => changeField({ ...field, options })}
          />
        )}
        {field.type === 'rows' && (
          <FieldListEditor
            fields={field.columns}
            path={`${path}.${index}.columns`}
            errors={errors}
            onChange={(columns) => changeField({ ...field, columns: columns as FormColumn[] })}
          />
        )}
        {sources.length > 0 && <ConditionSelect field={field} sources={sources} onChange={changeField} />}
      </Stack>
    );
  }

  const addActions = (isColumnList ? FORM_COLUMN_TYPES : FORM_FIELD_TYPES).map((type) => ({
    label: formText.fieldTypes[type],
    icon: PlusIcon,
    onClick: () => onChange([...fields, createFormField(type, fields)]),
  }));
  return (
    <Stack gap={8}>
      {fields.map(renderField)}
      {errors[path] && <Input.Error>{errors[path]}</Input.Error>}
      <ActionMenu actions={addActions}>
        <AddButton size="xs" variant="default" mr="auto">
          {isColumnList ? text.addColumn : text.addField}
        </AddButton>
      </ActionMenu>
    </Stack>
  );
}
