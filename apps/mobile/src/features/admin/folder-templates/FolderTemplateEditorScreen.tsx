import { LIMITS, routes, templateFieldsSchema, type FolderNode } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEntityId, useSendRequest } from '../../../api/use-send-request';
import type { ScreenProps } from '../../../navigation/params';
import { FormScreen, FormTextField, Header, Panel, Section, SubmitButton, useEditorForm } from '../../../ui';
import { DeleteSection } from '../DeleteSection';
import { DefaultGrantRows } from './DefaultGrantRows';
import { FolderTreeEditor } from './FolderTreeEditor';

export function FolderTemplateEditorScreen({ route }: ScreenProps<'FolderTemplateEditor'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const template = route.params?.template;
  const id = useEntityId(template);
  const sendRequest = useSendRequest();
  const form = useEditorForm({
    schema: templateFieldsSchema,
    defaultValues: { name: '', folderTree: [], defaultGrants: [], ...template },
    inputByErrorCode: { name_taken: 'name' },
    onSubmit: (body) =>
      template
        ? sendRequest(routes.updateTemplate, { params: { id }, body })
        : sendRequest(routes.createTemplate, { body: { ...body, id } }),
  });
  const tree = useController({ control: form.control, name: 'folderTree' });
  const grants = useController({ control: form.control, name: 'defaultGrants' });
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Header title={t('templates.template')} />
      <Panel>
        <FormTextField form={form} name="name" label={t('common:name')} />
      </Panel>
      <Section
        title={t('templates.folders')}
        error={tree.fieldState.error?.message}
        footer={t('templates.depthHint', { limit: LIMITS.maxTemplateDepth })}
      >
        <FolderTreeEditor nodes={tree.field.value as FolderNode[]} onChange={tree.field.onChange} />
      </Section>
      <Section
        title={t('templates.defaultGrants')}
        error={grants.fieldState.error?.message}
        footer={t('templates.defaultGrantsHint')}
      >
        <DefaultGrantRows grants={grants.field.value} onChange={grants.field.onChange} />
      </Section>
      {template && (
        <DeleteSection
          name={template.name}
          message={t('templates.deleteMessage')}
          onConfirm={() => sendRequest(routes.deleteTemplate, { params: { id } }).then(form.closeScreen)}
        />
      )}
    </FormScreen>
  );
}
