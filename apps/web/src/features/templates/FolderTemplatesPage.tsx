import { Text, TextInput } from '@mantine/core';
import {
  countFolderNodes,
  routes,
  templateFieldsSchema,
  type Template,
  type TemplateFields,
} from '@project-documentation/domain';
import { FolderTreeIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { formatCount } from '../../i18n/language';
import { adminText, commonText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { Section } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { EntityListPage } from '../admin/EntityListPage';
import { DefaultGrantsInput } from './DefaultGrantsInput';
import { FolderTreeEditor } from './FolderTreeEditor';

const text = adminText.templates;

function FolderTemplateForm({ template }: { template?: Template }): ReactNode {
  const initialValues: TemplateFields = template ?? { name: '', folderTree: [], defaultGrants: [] };
  const saveTemplate = (body: TemplateFields): Promise<unknown> =>
    template
      ? sendChange(routes.updateTemplate, { params: { id: template.id }, body })
      : sendChange(routes.createTemplate, { body });
  return (
    <SchemaForm
      schema={templateFieldsSchema}
      initialValues={initialValues}
      onSubmit={(body) => saveTemplate(body).then(closeDialog)}
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
          <Section title={text.folders}>
            <FolderTreeEditor
              tree={form.values.folderTree}
              errors={form.errors}
              onChange={(folderTree) => form.setValues({ folderTree })}
            />
          </Section>
          <Section title={text.defaultGrants}>
            <Text size="xs" c="dimmed">
              {text.defaultGrantsHint}
            </Text>
            <DefaultGrantsInput {...form.getInputProps('defaultGrants')} />
          </Section>
        </>
      )}
    </SchemaForm>
  );
}

export function FolderTemplatesPage(): ReactNode {
  const { templates } = useCompany();
  return (
    <EntityListPage
      {...text}
      icon={FolderTreeIcon}
      addLabel={text.new}
      entities={templates}
      deleteRoute={routes.deleteTemplate}
      describeEntity={({ folderTree }) => [formatCount(commonText, 'folderCount', countFolderNodes(folderTree))]}
      onEdit={(template) => openDialog(text.template, <FolderTemplateForm template={template} />, 'xl')}
    />
  );
}
