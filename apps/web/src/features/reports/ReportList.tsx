import { Alert, Box, Button, Group, Progress, Stack, Text } from '@mantine/core';
import { ApiError, routes, type Folder, type Report } from '@project-documentation/domain';
import { describeError, describeErrorCode } from '@project-documentation/translations';
import { Trash2Icon, XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { buildFileUrl } from '../../api/session';
import { formatCount, formatTimestamp, language } from '../../i18n/language';
import { commonText, desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { DownloadButton, IconButton } from '../../ui/buttons';
import { confirmAction } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { Section } from '../../ui/layout';
import { QueryView } from '../../ui/states';
import { pickFolder } from '../folders/FolderPicker';
import { useOpenProject } from '../projects/project-data';

const POLL_INTERVAL_MS = 700;

const isInProgress = ({ state }: Report): boolean => state === 'queued' || state === 'running';

function ReportRow({ report }: { report: Report }): ReactNode {
  const { project } = useOpenProject();
  const { openMemo } = useUrlParameters();
  const params = { id: report.id };
  const text = desktopText.reports;

  async function saveAsMemo(folder: Folder, allowWiderAudience = false): Promise<void> {
    try {
      openMemo(
        (await sendChange(routes.saveReportAsMemo, { params, body: { folderId: folder.id, allowWiderAudience } })).id,
      );
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'wider_audience')) throw error;
      confirmAction({
        title: text.saveAnyway,
        message: describeError(error, language),
        tone: 'warning',
        onConfirm: () => saveAsMemo(folder, true),
      });
    }
  }

  return (
    <Stack className="section" gap={8} px={0} pb={6}>
      <Group wrap="nowrap" align="start">
        <Box flex={1}>
          <Text fw={550} className="user-text">
            {report.title}
          </Text>
          <Text size="xs" c="dimmed">
            {[
              report.format.toUpperCase(),
              formatCount(commonText, 'memoCount', report.memoCount),
              formatTimestamp(report.createdAt),
            ].join(' · ')}
          </Text>
        </Box>
        <IconButton
          icon={isInProgress(report) ? XIcon : Trash2Icon}
          label={isInProgress(report) ? commonText.cancel : commonText.delete}
          onClick={() => reportFailure(sendChange(routes.deleteReport, { params }))}
        />
      </Group>
      {isInProgress(report) && (
        <Progress aria-label={report.title} animated value={Math.max(5, report.progress * 100)} />
      )}
      {report.errorCode && <Alert color="danger">{describeErrorCode(report.errorCode, language)}</Alert>}
      {report.state === 'done' && (
        <Group gap={8}>
          <DownloadButton size="xs" href={buildFileUrl(routes.getReportFile, report.id)} />
          {project.status === 'active' && (
            <Button
              size="xs"
              variant="default"
              onClick={() => pickFolder({ title: text.saveAsMemo, projectId: project.id, onSelect: saveAsMemo })}
            >
              {text.saveAsMemo}
            </Button>
          )}
        </Group>
      )}
    </Stack>
  );
}

export function ReportList(): ReactNode {
  const { project } = useOpenProject();
  const query = useApiQuery(
    routes.listReports,
    { params: { id: project.id } },
    { refetchInterval: ({ state }) => (state.data?.items.some(isInProgress) ? POLL_INTERVAL_MS : false) },
  );
  return (
    <Section title={desktopText.reports.recent}>
      <Text size="xs" c="dimmed">
        {desktopText.reports.recentHint}
      </Text>
      <QueryView query={query}>
        {({ items }) => items.map((report) => <ReportRow key={report.id} report={report} />)}
      </QueryView>
    </Section>
  );
}
