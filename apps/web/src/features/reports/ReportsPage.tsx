import { Alert, Box, Select, SimpleGrid, TextInput } from '@mantine/core';
import { createReportSchema, routes, type ReportSettings, type ReportTemplate } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { formatCount, language } from '../../i18n/language';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { EnumSelect, listEntityOptions } from '../../ui/inputs';
import { PageHeader } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { FolderSelect } from '../folders/FolderSelect';
import { useOpenProject } from '../projects/project-data';
import { ReportList } from './ReportList';
import { DEFAULT_REPORT_SETTINGS, ReportSettingsFields } from './ReportSettingsFields';

function getTemplateValues(template: ReportTemplate | undefined): {
  templateId?: string;
  title: string;
  settings: ReportSettings;
} {
  return {
    templateId: template?.id,
    title: template?.name ?? '',
    settings: template?.settings ?? DEFAULT_REPORT_SETTINGS,
  };
}

function NewReportForm({ templates }: { templates: ReportTemplate[] }): ReactNode {
  const { project, folders, findFolder } = useOpenProject();
  const { parameters } = useUrlParameters();
  // The memo list passes its selection along with the link to this page.
  const [memoIds, setMemoIds] = useState((useLocation().state as string[] | null) ?? undefined);
  const text = desktopText.reports;
  return (
    <SchemaForm
      schema={createReportSchema}
      initialValues={{
        ...getTemplateValues(templates[0]),
        format: 'pdf',
        folderId: findFolder(parameters.folderId)?.id ?? null,
      }}
      toInput={(values) => ({
        ...values,
        type: 'memos',
        projectId: project.id,
        folderId: values.folderId ?? undefined,
        memoIds,
        language,
      })}
      submitLabel={text.generate}
      onSubmit={(body) => sendChange(routes.createReport, { body })}
    >
      {(form) => (
        <>
          {memoIds && (
            <Alert withCloseButton closeButtonLabel={desktopText.clearSelection} onClose={() => setMemoIds(undefined)}>
              {formatCount(text, 'selectedMemos', memoIds.length)}
            </Alert>
          )}
          <SimpleGrid cols={2}>
            <Select
              allowDeselect={false}
              label={projectText.project.template}
              data={listEntityOptions(templates)}
              value={form.values.templateId}
              onChange={(templateId) =>
                form.setValues(getTemplateValues(templates.find(({ id }) => id === templateId)))
              }
            />
            <TextInput label={commonText.title} {...form.getInputProps('title')} />
            <FolderSelect
              clearable
              placeholder={text.wholeProject}
              folders={folders}
              requiredLevel="view"
              {...form.getInputProps('folderId')}
            />
            <EnumSelect
              label={text.format}
              labels={{ pdf: 'PDF', docx: 'Word (DOCX)' }}
              {...form.getInputProps('format')}
            />
          </SimpleGrid>
          <ReportSettingsFields form={form} />
        </>
      )}
    </SchemaForm>
  );
}

export function ReportsPage(): ReactNode {
  const query = useCompleteList(routes.listReportTemplates, {});
  // Beside a report that was saved as a memo, only a wide window has room for the form.
  const hasOpenMemo = Boolean(useUrlParameters().parameters.memo);
  return (
    <div className="column">
      <PageHeader title={desktopText.reports.title} />
      <div className="columns">
        <Box
          className="scroll-area"
          flex={2}
          p="md"
          pb={0}
          display={hasOpenMemo ? { base: 'none', xl: 'block' } : undefined}
        >
          <QueryView query={query}>{(templates) => <NewReportForm templates={templates} />}</QueryView>
        </Box>
        <Box className="scroll-area side-panel" flex={1} miw={240} p="md">
          <ReportList />
        </Box>
      </div>
    </div>
  );
}
