import {
  createFormField,
  FORM_COLUMN_TYPES,
  FORM_FIELD_TYPES,
  formTemplateFieldsSchema,
  listConditionSources,
  moveItem,
  removeItem,
  replaceItem,
  type FormField,
  type FormFieldType,
} from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ItemMenuButton,
  joinDetails,
  Row,
  Section,
  Sheet,
  SubmitButton,
  useDialogs,
  useSchemaForm,
  type IconName,
} from '../../../ui';
import { FieldSettings, useDescribeCondition, type FieldSettingsProps } from './FieldSettings';

const FIELD_ICONS: Record<FormFieldType, IconName> = {
  section: 'heading',
  text: 'type',
  number: 'hash',
  date: 'calendar',
  time: 'clock',
  singleChoice: 'circle-dot',
  multipleChoice: 'square-check',
  yesNo: 'check',
  photo: 'camera',
  rows: 'layout-list',
  signature: 'signature',
};

interface FieldListEditorProps {
  fields: FormField[];
  onChange: (fields: FormField[]) => void;
  /** The columns of repeating rows allow fewer types, and no condition. */
  isColumnList?: boolean;
}

export function FieldListEditor({ fields, onChange, isColumnList = false }: FieldListEditorProps): ReactNode {
  const { t } = useTranslation('forms');
  const { showMenu } = useDialogs();
  const describeCondition = useDescribeCondition();
  const [edit, setEdit] = useState<{ field: FormField; index: number } | null>(null);
  const addLabel = t(isColumnList ? 'templates.addColumn' : 'templates.addField');

  function chooseType(): void {
    const items = (isColumnList ? FORM_COLUMN_TYPES : FORM_FIELD_TYPES).map((type) => ({
      label: t(`fieldTypes.${type}`),
      icon: FIELD_ICONS[type],
      onPress: () => setEdit({ field: createFormField(type, fields), index: fields.length }),
    }));
    showMenu({ title: addLabel, items });
  }

  function saveField(field: FormField, index: number): void {
    setEdit(null);
    onChange(index < fields.length ? replaceItem(fields, index, field) : [...fields, field]);
  }

  return (
    <>
      {fields.map((field, index) => (
        <Row
          key={field.id}
          icon={FIELD_ICONS[field.type]}
          title={field.label}
          isStrong={field.type === 'section'}
          subtitle={joinDetails([
            t(`fieldTypes.${field.type}`),
            field.required && t('templates.required'),
            field.dependsOn && describeCondition(field.dependsOn, fields),
          ])}
          accessory={
            <ItemMenuButton
              name={field.label}
              index={index}
              count={fields.length}
              onMove={(offset) => onChange(moveItem(fields, index, offset))}
              onRemove={() => onChange(removeItem(fields, index))}
            />
          }
          onPress={() => setEdit({ field, index })}
        />
      ))}
      <Row icon="plus" color="primary" title={addLabel} onPress={chooseType} />
      {edit && (
        <FieldSheet
          initialField={edit.field}
          conditionSources={isColumnList ? null : listConditionSources(fields, edit.index)}
          onSave={(field) => saveField(field, edit.index)}
          onClose={() => setEdit(null)}
        />
      )}
    </>
  );
}

interface FieldSheetProps extends Pick<FieldSettingsProps, 'conditionSources'> {
  initialField: FormField;
  onSave: (field: FormField) => void;
  onClose: () => void;
}

function FieldSheet({ initialField, conditionSources, onSave, onClose }: FieldSheetProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const form = useSchemaForm({
    schema: formTemplateFieldsSchema.shape.fields.element,
    defaultValues: initialField,
    onSubmit: onSave,
  });
  return (
    <Sheet
      title={t(`fieldTypes.${initialField.type}`)}
      footer={<SubmitButton form={form} label={t('common:done')} />}
      onClose={onClose}
    >
      <FieldSettings form={form} type={initialField.type} conditionSources={conditionSources} />
      {initialField.type === 'rows' && (
        <Controller
          control={form.control}
          name="columns"
          render={({ field, fieldState }) => (
            <Section title={t('templates.columns')} error={fieldState.error?.message}>
              <FieldListEditor isColumnList fields={field.value} onChange={field.onChange} />
            </Section>
          )}
        />
      )}
    </Sheet>
  );
}
