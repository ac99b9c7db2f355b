import { Button, Group, TextInput, Title } from '@mantine/core';
import {
  createReportSchema,
  dateSchema,
  getMonthRange,
  hasLevel,
  routes,
  shiftMonth,
} from '@project-documentation/domain';
import { ChevronLeftIcon, ChevronRightIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { defectText, desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { openDialog } from '../../ui/dialogs';
import { PageLayout } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { useOpenProject } from '../projects/project-data';
import { useStartReport } from '../reports/use-start-report';
import { DiaryCalendar } from './DiaryCalendar';
import { DiaryDraft } from './DiaryDraft';

function RangeExportForm({ projectId, month }: { projectId: string; month: string }): ReactNode {
  const startReport = useStartReport();
  return (
    <SchemaForm
      schema={createReportSchema}
      initialValues={{
        type: 'site-diary',
        format: 'pdf',
        projectId,
        title: defectText.diary.title,
        ...getMonthRange(month),
      }}
      submitLabel={desktopText.reports.generate}
      onSubmit={startReport}
    >
      {(form) => (
        <Group grow align="start">
          <TextInput type="date" label={desktopText.fromDate} {...form.getInputProps('fromDate')} />
          <TextInput type="date" label={desktopText.toDate} {...form.getInputProps('toDate')} />
        </Group>
      )}
    </SchemaForm>
  );
}

export function SiteDiaryPage(): ReactNode {
  const { currentDate } = useCompany();
  const { project, folders, getWriteLevel } = useOpenProject();
  const { parameters, setParameters } = useUrlParameters();
  const month = dateSchema.catch(currentDate).parse(`${parameters.month}-01`).slice(0, 7);
  const draftDate = dateSchema.safeParse(parameters.draft).data;
  const query = useApiQuery(routes.listDiaryDays, { params: { id: project.id }, query: getMonthRange(month) });
  const canDraft = folders.some(({ id }) => hasLevel(getWriteLevel(id), 'edit'));
  const text = defectText.diary;

  const actions = (
    <>
      <Button
        variant="default"
        onClick={() => openDialog(desktopText.diary.export, <RangeExportForm projectId={project.id} month={month} />)}
      >
        {desktopText.diary.export}
      </Button>
      {canDraft && (
        <Button variant="filled" onClick={() => setParameters({ draft: currentDate })}>
          {text.draftToday}
        </Button>
      )}
    </>
  );
  return (
    <PageLayout title={text.title} actions={actions}>
      <Group gap={4}>
        <IconButton
          icon={ChevronLeftIcon}
          label={text.previousMonth}
          onClick={() => setParameters({ month: shiftMonth(month, -1) })}
        />
        <IconButton
          icon={ChevronRightIcon}
          label={text.nextMonth}
          onClick={() => setParameters({ month: shiftMonth(month, 1) })}
        />
        <Title order={2} ml={8}>
          {new Date(month).toLocaleDateString(language, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </Title>
      </Group>
      <QueryView query={query}>
        {({ items }) => <DiaryCalendar month={month} days={items} canDraft={canDraft} />}
      </QueryView>
      {draftDate && <DiaryDraft date={draftDate} onClose={(memoId) => setParameters({ draft: null, memo: memoId })} />}
    </PageLayout>
  );
}
