import { Badge, Box, Button, Flex, Group, Progress, Text } from '@mantine/core';
import { formatMessage } from '@project-documentation/translations';
import { CircleAlertIcon, SkipForwardIcon, UploadIcon, XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatCount } from '../../i18n/language';
import { commonText, desktopText } from '../../i18n/texts';
import { ActionButton, IconButton } from '../../ui/buttons';
import { openDialog } from '../../ui/dialogs';
import { Row } from '../../ui/layout';
import { VirtualList } from '../../ui/VirtualList';
import { dismissImport, isImportRunning, useImportStore } from './import-store';
import { cancelImport } from './run-import';

const SUMMARY_ROW_HEIGHT = 54;
const MAX_VISIBLE_ROWS = 8;

function SkippedEntryList(): ReactNode {
  const entries = useImportStore().skippedEntries.toSorted(
    (first, second) => Number(second.isFailure) - Number(first.isFailure),
  );
  const renderRow = (index: number): ReactNode => {
    const { path, reason, isFailure } = entries[index] ?? {};
    return (
      <Row
        icon={isFailure ? CircleAlertIcon : SkipForwardIcon}
        title={<span title={path}>{path}</span>}
        details={[reason]}
      />
    );
  };
  return (
    <Flex h={Math.min(entries.length, MAX_VISIBLE_ROWS) * SUMMARY_ROW_HEIGHT + 2}>
      <VirtualList rowCount={entries.length} rowHeight={SUMMARY_ROW_HEIGHT} renderRow={renderRow} />
    </Flex>
  );
}

export function ImportStatusBar(): ReactNode {
  const state = useImportStore();
  const { totalCount, finishedCount, partialCount, importedCount, skippedEntries, retryActions } = state;
  const isRunning = isImportRunning(state);
  const failureCount = skippedEntries.filter(({ isFailure }) => isFailure).length;
  const text = desktopText.import;
  if (totalCount === 0) return null;

  return (
    <Group component="section" aria-label={text.title} className="section" py={8} gap="sm" bg="var(--background)">
      <UploadIcon size={18} />
      <Text fw={600}>
        {isRunning
          ? formatMessage(text.progress, { finishedCount, totalCount })
          : formatCount(text, 'imported', importedCount)}
      </Text>
      {failureCount > 0 && <Badge color="danger">{formatMessage(text.failed, { count: failureCount })}</Badge>}
      <Box flex={1}>
        {isRunning && (
          <Progress
            aria-label={text.title}
            transitionDuration={0}
            value={Math.floor(((finishedCount + partialCount) / totalCount) * 100)}
          />
        )}
      </Box>
      {skippedEntries.length > 0 && (
        <Button size="xs" variant="default" onClick={() => openDialog(text.skippedTitle, <SkippedEntryList />, 'lg')}>
          {formatMessage(text.showSkipped, { count: skippedEntries.length })}
        </Button>
      )}
      {!isRunning && retryActions.length > 0 && (
        <ActionButton size="xs" action={() => Promise.all(retryActions.map((retryBatch) => retryBatch()))}>
          {commonText.retry}
        </ActionButton>
      )}
      {isRunning ? (
        <Button size="xs" variant="default" onClick={cancelImport}>
          {commonText.cancel}
        </Button>
      ) : (
        <IconButton icon={XIcon} size={30} label={commonText.close} onClick={dismissImport} />
      )}
    </Group>
  );
}
