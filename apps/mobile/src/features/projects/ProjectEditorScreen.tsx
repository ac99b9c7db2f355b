import { createProjectSchema, routes, type Position } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEntityId, useSendRequest } from '../../api/use-send-request';
import { toProjectTarget, useOpenTarget } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import { useManifest } from '../../runtime/hooks';
import {
  FormScreen,
  FormTextField,
  Header,
  Panel,
  Section,
  SelectField,
  SubmitButton,
  useCloseGuard,
  useDialogs,
  useSchemaForm,
} from '../../ui';
import { PositionField } from './PositionField';

const projectFormSchema = createProjectSchema.extend({
  radiusM: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(createProjectSchema.shape.radiusM.unwrap())
    .optional(),
});
type ProjectFormValues = z.output<typeof projectFormSchema>;

/** Creates a project, or edits the one in the route's params. */
export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const project = route.params?.project;
  const templates = useManifest()?.templates ?? [];
  const sendRequest = useSendRequest();
  const openTarget = useOpenTarget();
  const { showWarning } = useDialogs();
  const id = useEntityId(project);
  const form = useSchemaForm({
    schema: projectFormSchema,
    defaultValues: project
      ? {
          name: project.name,
          address: project.address,
          projectNumber: project.projectNumber,
          customerName: project.customerName,
          radiusM: String(project.radiusM),
        }
      : { name: '', templateId: templates[0]?.id ?? null },
    onSubmit: saveProject,
  });
  const closeScreen = useCloseGuard(form.formState.isDirty);
  // Undefined leaves the position to the server, which geocodes a new address.
  const { lat = project?.lat, lng = project?.lng } = useWatch({ control: form.control });

  async function saveProject(body: ProjectFormValues): Promise<void> {
    const savedProject = project
      ? await sendRequest(routes.updateProject, { params: { id }, body })
      : await sendRequest(routes.createProject, { body: { ...body, id } });
    if (body.address && body.address !== project?.address && savedProject.lat === null)
      showWarning(t('project.addressNotFound'));
    closeScreen();
    if (!project) openTarget(toProjectTarget(savedProject.id));
  }

  function setPosition(position: Position | null): void {
    form.setValue('lat', position?.lat ?? null, { shouldDirty: true });
    form.setValue('lng', position?.lng ?? null, { shouldDirty: true });
  }

  const templateOptions = [
    ...templates.map((template) => ({
      value: template.id,
      label: template.name,
      description: template.folderTree.map(({ name }) => name).join(', '),
    })),
    { value: null, label: t('project.noTemplate') },
  ];
  return (
    <FormScreen footer={<SubmitButton form={form} label={t(project ? 'common:save' : 'project.create')} />}>
      <Header title={t(project ? 'project.edit' : 'project.new')} />
      <Panel>
        <FormTextField form={form} name="name" label={t('common:name')} autoFocus={!project} />
        {!project && (
          <Controller
            control={form.control}
            name="templateId"
            render={({ field, fieldState }) => (
              <SelectField
                label={t('project.template')}
                options={templateOptions}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
      </Panel>
      <Section title={t('common:optional', { label: t('project.site') })}>
        <Panel>
          <FormTextField form={form} name="address" label={t('project.address')} hint={t('project.addressHint')} />
          <PositionField
            position={typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null}
            onChange={setPosition}
          />
          {project && <FormTextField form={form} name="radiusM" label={t('project.radius')} inputMode="numeric" />}
        </Panel>
      </Section>
      <Section title={t('common:optional', { label: t('project.details') })}>
        <Panel>
          <FormTextField form={form} name="projectNumber" label={t('project.number')} autoCorrect={false} />
          <FormTextField form={form} name="customerName" label={t('project.customer')} autoCapitalize="words" />
        </Panel>
      </Section>
    </FormScreen>
  );
}
