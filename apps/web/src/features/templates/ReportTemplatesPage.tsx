import { Button, TextInput } from '@mantine/core';
import {
  LIMITS,
  reportTemplateFieldsSchema,
  routes,
  type ReportTemplate,
  type ReportTemplateFields,
} from '@project-documentation/domain';
import { ChevronDownIcon, DownloadIcon, FileTextIcon, RotateCcwIcon, UploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { readBase64 } from '../../api/read-base64';
import { buildFileUrl } from '../../api/session';
import { adminText, commonText, desktopText, projectText } from '../../i18n/texts';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { pickFiles } from '../../ui/pick-files';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { EntityListPage } from '../admin/EntityListPage';
import { DEFAULT_REPORT_SETTINGS, ReportSettingsFields } from '../reports/ReportSettingsFields';

const text = desktopText.reports;

function ReportTemplateForm({ template }: { template?: ReportTemplate }): ReactNode {
  const saveTemplate = (body: ReportTemplateFields): Promise<unknown> =>
    template
      ? sendChange(routes.updateReportTemplate, { params: { id: template.id }, body })
      : sendChange(routes.createReportTemplate, { body });
  return (
    <SchemaForm
      schema={reportTemplateFieldsSchema}
      initialValues={{ name: '', settings: DEFAULT_REPORT_SETTINGS, ...template }}
      onSubmit={(body) => saveTemplate(body).then(closeDialog)}
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
          <ReportSettingsFields form={form} />
        </>
      )}
    </SchemaForm>
  );
}

function WordFileMenu({ template: { id, wordFileName } }: { template: ReportTemplate }): ReactNode {
  async function uploadWordFile(): Promise<void> {
    const [file] = await pickFiles({ accept: '.docx' });
    if (!file) return;
    const fileBase64 = await readBase64(file, LIMITS.maxWordTemplateBytes);
    await sendChange(routes.setWordFile, { params: { id }, body: { file: { fileName: file.name, fileBase64 } } });
  }
  const actions: MenuAction[] = [
    {
      label: desktopText.download,
      icon: DownloadIcon,
      onClick: () => window.open(buildFileUrl(routes.getWordFile, id)),
    },
    { label: text.uploadWordFile, icon: UploadIcon, onClick: () => reportFailure(uploadWordFile()) },
    {
      label: text.resetWordFile,
      icon: RotateCcwIcon,
      isAvailable: wordFileName !== null,
      onClick: () => reportFailure(sendChange(routes.setWordFile, { params: { id }, body: { file: null } })),
    },
  ];
  return (
    <ActionMenu actions={actions}>
      <Button size="xs" variant="default" rightSection={<ChevronDownIcon size={14} />}>
        {text.wordFile}
      </Button>
    </ActionMenu>
  );
}

export function ReportTemplatesPage(): ReactNode {
  const query = useCompleteList(routes.listReportTemplates, {});
  return (
    <QueryView query={query}>
      {(templates) => (
        <EntityListPage
          title={text.templates}
          icon={FileTextIcon}
          addLabel={adminText.templates.new}
          emptyMessage={text.templatesHint}
          deleteMessage={adminText.templates.deleteMessage}
          entities={templates}
          deleteRoute={routes.deleteReportTemplate}
          describeEntity={({ settings, wordFileName }) => [
            text.layouts[settings.layout],
            text.groupings[settings.grouping],
            wordFileName,
          ]}
          renderActions={(template) => <WordFileMenu template={template} />}
          onEdit={(template) =>
            openDialog(projectText.project.template, <ReportTemplateForm template={template} />, 'xl')
          }
        />
      )}
    </QueryView>
  );
}
