import { Group, NumberInput, Select, TextInput } from '@mantine/core';
import { createProjectSchema, routes, type CreateProjectInput, type Project } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { commonText, projectText } from '../../i18n/texts';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { closeDialog } from '../../ui/dialogs';
import { showSuccess } from '../../ui/feedback';
import { listEntityOptions, markOptional } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';

/** Creates a project, or edits the given one. */
export function ProjectForm({ project }: { project?: Project }): ReactNode {
  const { templates, services } = useCompany();
  const navigate = useNavigate();
  const text = projectText.project;
  const initialValues = {
    name: project?.name ?? '',
    templateId: templates[0]?.id ?? null,
    address: project?.address ?? '',
    projectNumber: project?.projectNumber ?? '',
    customerName: project?.customerName ?? '',
    radiusM: project?.radiusM,
  };

  async function saveProject({ templateId, address, ...fields }: CreateProjectInput): Promise<void> {
    // Sending an unchanged address would replace a position that was measured on site.
    const body = { ...fields, address: address === initialValues.address ? undefined : address };
    const savedProject = await (project
      ? sendChange(routes.updateProject, { params: { id: project.id }, body })
      : sendChange(routes.createProject, { body: { ...body, templateId } }));
    closeDialog();
    if (services.geocoder && body.address && savedProject.lat === null) showSuccess(text.addressNotFound);
    if (!project) await navigate(buildProjectPath(savedProject.id));
  }

  return (
    <SchemaForm
      schema={createProjectSchema}
      initialValues={initialValues}
      submitLabel={project ? commonText.save : text.create}
      onSubmit={saveProject}
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
          {!project && (
            <Select
              clearable
              label={text.template}
              placeholder={text.noTemplate}
              data={listEntityOptions(templates)}
              {...form.getInputProps('templateId')}
            />
          )}
          <TextInput
            label={markOptional(text.address)}
            description={text.addressHint}
            {...form.getInputProps('address')}
          />
          <Group grow align="start">
            <TextInput label={markOptional(text.number)} {...form.getInputProps('projectNumber')} />
            <TextInput label={markOptional(text.customer)} {...form.getInputProps('customerName')} />
          </Group>
          {project && (
            <NumberInput label={text.radius} allowDecimal={false} step={50} {...form.getInputProps('radiusM')} />
          )}
        </>
      )}
    </SchemaForm>
  );
}
