import { checklistTemplateFieldsSchema, routes, splitLines } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEntityId, useSendRequest } from '../../../api/use-send-request';
import type { ScreenProps } from '../../../navigation/params';
import { FormScreen, FormTextField, Header, Panel, SubmitButton, useEditorForm } from '../../../ui';
import { DeleteSection } from '../DeleteSection';

const checklistFormSchema = checklistTemplateFieldsSchema.extend({
  items: z.string().transform(splitLines).pipe(checklistTemplateFieldsSchema.shape.items),
});

export function ChecklistTemplateEditorScreen({ route }: ScreenProps<'ChecklistTemplateEditor'>): ReactNode {
  const { t } = useTranslation(['forms', 'admin', 'common']);
  const template = route.params?.template;
  const params = { id: useEntityId(template) };
  const sendRequest = useSendRequest();
  const form = useEditorForm({
    schema: checklistFormSchema,
    defaultValues: { name: template?.name ?? '', items: template?.items.join('\n') ?? '' },
    inputByErrorCode: { name_taken: 'name' },
    onSubmit: (body) =>
      template
        ? sendRequest(routes.updateChecklistTemplate, { params, body })
        : sendRequest(routes.createChecklistTemplate, { body: { ...body, ...params } }),
  });
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Header title={t('checklists.template')} />
      <Panel>
        <FormTextField form={form} name="name" label={t('common:name')} />
        <FormTextField
          form={form}
          name="items"
          label={t('checklists.items')}
          hint={t('templates.onePerLine')}
          multiline
          minLineCount={10}
        />
      </Panel>
      {template && (
        <DeleteSection
          name={template.name}
          message={t('admin:templates.deleteMessage')}
          onConfirm={() => sendRequest(routes.deleteChecklistTemplate, { params }).then(form.closeScreen)}
        />
      )}
    </FormScreen>
  );
}
