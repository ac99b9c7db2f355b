import { Alert, Box, Button, Paper, Text, TextInput } from '@mantine/core';
import {
  formTemplateFieldsSchema,
  listFieldErrors,
  removeInvalidConditions,
  routes,
  type FormAnswers,
  type FormTemplate,
  type FormTemplateFields,
} from '@project-documentation/domain';
import { describeErrorCode } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useDraft } from '../../api/use-draft';
import { language } from '../../i18n/language';
import { commonText, formText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { confirmDiscarding } from '../../ui/dialogs';
import { describeFieldErrors } from '../../ui/form-errors';
import { FullScreenView } from '../../ui/FullScreenView';
import { Section } from '../../ui/layout';
import { FormFields } from '../forms/FormFields';
import { FieldListEditor } from './FieldListEditor';

export function FormTemplateBuilder({
  template,
  onClose,
}: {
  template: FormTemplate | undefined;
  onClose: () => void;
}): ReactNode {
  const [draft, setDraft, clearDraft] = useDraft<FormTemplateFields>(`form-template:${template?.id ?? 'new'}`);
  const [previewAnswers, setPreviewAnswers] = useState<FormAnswers>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const { name, fields } = draft ?? { name: template?.name ?? '', fields: template?.versions.at(-1)?.fields ?? [] };
  const { data: body, error } = formTemplateFieldsSchema.safeParse({ name, fields });
  const errors = showsErrors && error ? describeFieldErrors(listFieldErrors(error)) : {};

  async function saveTemplate(): Promise<void> {
    if (!body) return setShowsErrors(true);
    await (template
      ? sendChange(routes.updateFormTemplate, { params: { id: template.id }, body })
      : sendChange(routes.createFormTemplate, { body }));
    clearDraft();
    onClose();
  }

  const actions = (
    <>
      {draft && (
        <Button variant="default" onClick={() => confirmDiscarding(clearDraft)}>
          {commonText.discard}
        </Button>
      )}
      <ActionButton variant="filled" disabled={!draft} action={saveTemplate}>
        {commonText.save}
      </ActionButton>
    </>
  );
  return (
    <FullScreenView title={formText.templates.template} actions={actions} onClose={onClose}>
      {showsErrors && error && (
        <Alert color="danger" radius={0} flex="none">
          {describeErrorCode('validation_failed', language)}
        </Alert>
      )}
      <div className="columns">
        <Box className="scroll-area" p="md">
          <TextInput
            mb="md"
            label={commonText.name}
            description={template && formText.templates.versionHint}
            value={name}
            error={errors.name}
            onChange={(event) => setDraft({ name: event.target.value, fields })}
          />
          <FieldListEditor
            fields={fields}
            path="fields"
            errors={errors}
            onChange={(nextFields) => setDraft({ name, fields: removeInvalidConditions(nextFields) })}
          />
        </Box>
        <Box className="scroll-area" p="md" bg="var(--background)" tabIndex={0}>
          <Section title={formText.templates.preview}>
            <Paper withBorder p="lg">
              <Text fz={20} fw={650} mb="md">
                {name}
              </Text>
              <FormFields
                fields={fields.map((field) => ({ ...field, label: field.label || formText.fieldTypes[field.type] }))}
                answers={previewAnswers}
                onChange={setPreviewAnswers}
              />
            </Paper>
          </Section>
        </Box>
      </div>
    </FullScreenView>
  );
}
