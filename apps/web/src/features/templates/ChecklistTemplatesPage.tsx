import { TextInput } from '@mantine/core';
import {
  checklistTemplateFieldsSchema,
  routes,
  type ChecklistTemplate,
  type ChecklistTemplateFields,
} from '@project-documentation/domain';
import { ListChecksIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { formatCount } from '../../i18n/language';
import { adminText, commonText, formText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { getListInputProps } from '../../ui/form-errors';
import { LinesInput } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';
import { EntityListPage } from '../admin/EntityListPage';

const text = formText.checklists;

function ChecklistTemplateForm({ template }: { template?: ChecklistTemplate }): ReactNode {
  const saveTemplate = (body: ChecklistTemplateFields): Promise<unknown> =>
    template
      ? sendChange(routes.updateChecklistTemplate, { params: { id: template.id }, body })
      : sendChange(routes.createChecklistTemplate, { body });
  return (
    <SchemaForm
      schema={checklistTemplateFieldsSchema}
      initialValues={{ name: '', items: [], ...template }}
      onSubmit={(body) => saveTemplate(body).then(closeDialog)}
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
          <LinesInput label={text.items} {...getListInputProps(form, 'items')} />
        </>
      )}
    </SchemaForm>
  );
}

export function ChecklistTemplatesPage(): ReactNode {
  const { checklistTemplates } = useCompany();
  return (
    <EntityListPage
      {...text}
      icon={ListChecksIcon}
      addLabel={adminText.templates.new}
      deleteMessage={adminText.templates.deleteMessage}
      entities={checklistTemplates}
      deleteRoute={routes.deleteChecklistTemplate}
      describeEntity={({ items }) => [formatCount(text, 'itemCount', items.length)]}
      onEdit={(template) => openDialog(text.template, <ChecklistTemplateForm template={template} />, 'lg')}
    />
  );
}
