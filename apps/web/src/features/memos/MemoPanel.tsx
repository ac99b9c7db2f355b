import { Alert, Anchor, Badge, Box, Group, Stack, Tabs, Text, Title } from '@mantine/core';
import { useDocumentVisibility } from '@mantine/hooks';
import { getNewestTimestamp, requiresUpload, routes, type Memo } from '@project-documentation/domain';
import { SignatureIcon, XIcon } from 'lucide-react';
import { Fragment, lazy, Suspense, useEffect, type ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { commonText, desktopText, memoText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { QueryView } from '../../ui/states';
import { CommentThread } from '../comments/CommentThread';
import { DefectSection } from '../defects/DefectSection';
import { PlanExcerpt } from '../pins/PlanExcerpt';
import { useProjectData, type ProjectData } from '../projects/project-data';
import { ChecklistSection } from './ChecklistSection';
import type { MemoContext } from './memo-context';
import { MemoHistory, MemoMetadata, VersionList } from './memo-tabs';
import { MemoActions } from './MemoActions';
import { MemoPreview } from './MemoPreview';
import { MemoStepButtons } from './MemoStepButtons';

const MemoOverlay = lazy(async () => ({ default: (await import('./MemoOverlay')).MemoOverlay }));

function MemoDetail(context: MemoContext): ReactNode {
  const { memo } = context;
  const { buildMemoLink } = useUrlParameters();
  const lastReadAt = getNewestTimestamp(memo);
  const isTabVisible = useDocumentVisibility() === 'visible';
  useEffect(() => {
    // A memo whose mark fails stays unread, which needs no message.
    if (isTabVisible)
      sendChange(routes.saveReadMarks, { body: { readMarks: [{ memoId: memo.id, lastReadAt }] } }).catch(
        () => undefined,
      );
  }, [memo.id, lastReadAt, isTabVisible]);

  return (
    <div className="scroll-area">
      <MemoPreview memo={memo} />
      <Stack p="md" gap={10}>
        <Title order={2} className="user-text">
          {memo.title}
        </Title>
        <MemoActions {...context} />
        {memo.awaitingUpload && requiresUpload(memo) && <Alert color="warning">{desktopText.awaitingUpload}</Alert>}
        {memo.conflictOfMemoId && (
          <Alert color="warning">
            {memoText.conflictCopy}{' '}
            <Anchor component={Link} underline="always" to={buildMemoLink(memo.conflictOfMemoId)}>
              {memoText.openOriginal}
            </Anchor>
          </Alert>
        )}
        {memo.description && <Text className="user-text">{memo.description}</Text>}
        {memo.tags.length > 0 && (
          <Group gap={4}>
            {memo.tags.map((tag) => (
              <Badge key={tag} color="neutral">
                {tag}
              </Badge>
            ))}
          </Group>
        )}
        {memo.repairOfMemoId && (
          <Anchor component={Link} to={buildMemoLink(memo.repairOfMemoId)}>
            {desktopText.openRepairedDefect}
          </Anchor>
        )}
        {memo.versions.at(-1)?.signed && (
          <Alert color="success" icon={<SignatureIcon />}>
            {memoText.signedNotice}
          </Alert>
        )}
      </Stack>
      {memo.defect && <DefectSection {...context} defect={memo.defect} />}
      {memo.pin && <PlanExcerpt memo={memo} pin={memo.pin} />}
      {(memo.kind === 'checklist' || memo.checklistItems.length > 0) && <ChecklistSection {...context} />}
      <Tabs defaultValue="comments" keepMounted={false}>
        <Tabs.List grow>
          <Tabs.Tab value="comments" px={4}>
            {memoText.comments.title}
          </Tabs.Tab>
          <Tabs.Tab value="details" px={4}>
            {memoText.details.title}
          </Tabs.Tab>
          {memo.versions.length > 0 && (
            <Tabs.Tab value="versions" px={4}>
              {memoText.versions.title}
            </Tabs.Tab>
          )}
          <Tabs.Tab value="history" px={4}>
            {desktopText.history}
          </Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="comments" p="md">
          <CommentThread {...context} />
        </Tabs.Panel>
        <Tabs.Panel value="details" p={8}>
          <MemoMetadata memo={memo} />
        </Tabs.Panel>
        <Tabs.Panel value="versions" px={8}>
          <VersionList memo={memo} />
        </Tabs.Panel>
        <Tabs.Panel value="history" px={8}>
          <MemoHistory {...context} />
        </Tabs.Panel>
      </Tabs>
    </div>
  );
}

export function MemoPanel({ memoId }: { memoId: string }): ReactNode {
  const { parameters, openMemo } = useUrlParameters();
  const query = useApiQuery(routes.getMemo, { params: { id: memoId } });
  const projectQuery = useProjectData(query.data?.projectId);
  const folder = projectQuery.data?.findFolder(query.data?.folderId);

  const isInOpenProject = useParams().projectId === query.data?.projectId;

  function renderMemo(memo: Memo, projectData: ProjectData): ReactNode {
    const context = { memo, projectData, writeLevel: projectData.getWriteLevel(memo.folderId) };
    return (
      <Fragment key={memo.id}>
        <MemoDetail {...context} />
        {parameters.view && (
          <Suspense>
            <MemoOverlay {...context} />
          </Suspense>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <Box className="toolbar" pr={8}>
        <Box flex={1} miw={0}>
          {!isInOpenProject && (
            <Text size="xs" c="dimmed" lh={1.2} truncate>
              {projectQuery.data?.project.name}
            </Text>
          )}
          {folder && (
            <Anchor
              component={Link}
              display="block"
              truncate
              to={`${buildProjectPath(folder.projectId, folder.id)}?memo=${memoId}`}
            >
              {folder.path}
            </Anchor>
          )}
        </Box>
        <MemoStepButtons handlesArrowKeys={!parameters.view} />
        <IconButton icon={XIcon} label={commonText.close} onClick={() => openMemo(null)} />
      </Box>
      {/* Covers the page while the viewer loads the next memo. */}
      {parameters.view && !query.error && (
        <Box pos="fixed" inset={0} bg="var(--surfaceMuted)" style={{ zIndex: 100 }} />
      )}
      <QueryView query={query}>
        {(memo) => <QueryView query={projectQuery}>{(projectData) => renderMemo(memo, projectData)}</QueryView>}
      </QueryView>
    </>
  );
}
