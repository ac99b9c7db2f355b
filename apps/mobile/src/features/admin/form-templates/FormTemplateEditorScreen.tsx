import { formTemplateFieldsSchema, removeInvalidConditions, routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEntityId, useSendRequest } from '../../../api/use-send-request';
import type { ScreenProps } from '../../../navigation/params';
import { FormScreen, FormTextField, Header, Panel, Section, SubmitButton, useEditorForm } from '../../../ui';
import { DeleteSection } from '../DeleteSection';
import { FieldListEditor } from './FieldListEditor';

export function FormTemplateEditorScreen({ route }: ScreenProps<'FormTemplateEditor'>): ReactNode {
  const { t } = useTranslation(['forms', 'admin', 'common']);
  const template = route.params?.template;
  const params = { id: useEntityId(template) };
  const sendRequest = useSendRequest();
  const form = useEditorForm({
    schema: formTemplateFieldsSchema,
    defaultValues: { name: template?.name ?? '', fields: template?.versions.at(-1)?.fields ?? [] },
    inputByErrorCode: { name_taken: 'name' },
    onSubmit: (body) =>
      template
        ? sendRequest(routes.updateFormTemplate, { params, body })
        : sendRequest(routes.createFormTemplate, { body: { ...body, ...params } }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'fields' });
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Header title={t('templates.template')} />
      <Panel>
        <FormTextField form={form} name="name" label={t('common:name')} hint={template && t('templates.versionHint')} />
      </Panel>
      <Section title={t('templates.fields')} error={fieldState.error?.message}>
        <FieldListEditor fields={field.value} onChange={(fields) => field.onChange(removeInvalidConditions(fields))} />
      </Section>
      {template && (
        <DeleteSection
          name={template.name}
          message={t('admin:templates.deleteMessage')}
          onConfirm={() => sendRequest(routes.deleteFormTemplate, { params }).then(form.closeScreen)}
        />
      )}
    </FormScreen>
  );
}
