import { listConditionValues, splitLines, type FormField, type FormFieldType } from '@project-documentation/domain';
import { describeAnswer } from '@project-documentation/translations/describe-answer';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { FormTextField, Panel, SelectField, SwitchRow, TextField, type SchemaForm } from '../../../ui';

type Condition = NonNullable<FormField['dependsOn']>;

export function useDescribeCondition(): (condition: Condition, fields: FormField[]) => string {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  return ({ fieldId, value }, fields) => {
    const source = fields.find(({ id }) => id === fieldId);
    return t('templates.conditionValue', {
      label: source?.label,
      value: source && describeAnswer(source, value, language),
    });
  };
}

export interface FieldSettingsProps {
  form: SchemaForm<FormField, FormField>;
  type: FormFieldType;
  /** The fields that this one can depend on. Null for a column. */
  conditionSources: FormField[] | null;
}

export function FieldSettings({ form, type, conditionSources }: FieldSettingsProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const describeCondition = useDescribeCondition();
  const [isRequired = false, isMultiline = false, dependsOn] = useWatch({
    control: form.control,
    name: ['required', 'multiline', 'dependsOn'],
  });
  const sources = conditionSources ?? [];
  const conditions = sources.flatMap((source) =>
    listConditionValues(source).map((value) => ({ fieldId: source.id, value })),
  );
  const canBeRequired = conditionSources !== null && type !== 'section' && type !== 'signature';
  return (
    <>
      <Panel>
        <FormTextField form={form} name="label" label={t('templates.label')} />
        {type === 'number' && (
          <FormTextField
            form={form}
            name="unit"
            label={t('common:optional', { label: t('templates.unit') })}
            autoCapitalize="none"
          />
        )}
        {(type === 'singleChoice' || type === 'multipleChoice') && <OptionsField form={form} />}
        {conditions.length > 0 && (
          <SelectField<Condition | undefined>
            label={t('templates.condition')}
            options={[
              { value: undefined, label: t('templates.always') },
              ...conditions.map((value) => ({ value, label: describeCondition(value, sources) })),
            ]}
            value={conditions.find(({ fieldId, value }) => fieldId === dependsOn?.fieldId && value === dependsOn.value)}
            onChange={(condition) => form.setValue('dependsOn', condition)}
          />
        )}
      </Panel>
      {type === 'text' && (
        <SwitchRow
          title={t('templates.multiline')}
          value={isMultiline}
          onChange={(value) => form.setValue('multiline', value)}
        />
      )}
      {canBeRequired && (
        <SwitchRow
          title={t('templates.required')}
          value={isRequired}
          onChange={(value) => form.setValue('required', value)}
        />
      )}
    </>
  );
}

function OptionsField({ form }: Pick<FieldSettingsProps, 'form'>): ReactNode {
  const { t } = useTranslation('forms');
  const { field, fieldState } = useController({ control: form.control, name: 'options' });
  const [text, setText] = useState(() => field.value.join('\n'));

  function handleTextChange(input: string): void {
    setText(input);
    field.onChange([...new Set(splitLines(input))]);
  }

  return (
    <TextField
      label={t('templates.options')}
      hint={t('templates.onePerLine')}
      error={fieldState.error?.message}
      multiline
      value={text}
      onChangeText={handleTextChange}
    />
  );
}
