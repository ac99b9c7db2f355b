import { ActionIcon, Badge, Group, Table } from '@mantine/core';
import { routes, type Memo, type MemoVersion } from '@project-documentation/domain';
import { formatCaptureTime, formatFileSize, formatMessage, formatPosition } from '@project-documentation/translations';
import { DownloadIcon, ExpandIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedList } from '../../api/queries';
import { buildFileUrl } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { formatTimestamp, language } from '../../i18n/language';
import { commonText, desktopText, memoText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { Row } from '../../ui/layout';
import { AuditEventList } from '../admin/AuditEventList';
import { isViewableDocument, type MemoContext } from './memo-context';

export function MemoMetadata({ memo }: { memo: Memo }): ReactNode {
  const { getName } = useCompany();
  const version = memo.versions.at(-1);
  const { lat, lng } = memo;
  const text = memoText.details;
  const rows: [label: string, value: ReactNode][] = [
    [text.author, getName(memo.createdBy)],
    [text.created, formatTimestamp(memo.createdAt)],
    [text.captured, version?.capturedAt && formatCaptureTime(version.capturedAt, language)],
    [text.position, lat !== null && lng !== null && formatPosition({ lat, lng })],
    [text.file, version?.fileName],
    [text.size, version && formatFileSize(version.sizeBytes, language)],
    [text.version, version?.number],
    [text.autoTags, memo.autoTags.map((tag) => (tag === memo.kind ? commonText.kinds[memo.kind] : tag)).join(', ')],
  ];
  return (
    <Table withRowBorders={false}>
      <Table.Tbody>
        {rows.map(
          ([label, value]) =>
            value && (
              <Table.Tr key={label}>
                <Table.Th scope="row" w={130} fw={400} c="dimmed">
                  {label}
                </Table.Th>
                <Table.Td className="user-text">{value}</Table.Td>
              </Table.Tr>
            ),
        )}
      </Table.Tbody>
    </Table>
  );
}

export function VersionDownloadLink({ version }: { version: MemoVersion }): ReactNode {
  return (
    <ActionIcon
      component="a"
      download
      href={buildFileUrl(routes.getVersionFile, version.id, { download: true })}
      size={32}
      variant="subtle"
      color="neutral"
      title={desktopText.download}
      aria-label={desktopText.download}
    >
      <DownloadIcon size={18} />
    </ActionIcon>
  );
}

export function VersionList({ memo }: { memo: Memo }): ReactNode {
  const { getName } = useCompany();
  const { openMemo } = useUrlParameters();
  return memo.versions.toReversed().map((version) => {
    const name = formatMessage(memoText.versions.numbered, { number: version.number });
    return (
      <Row
        key={version.id}
        title={
          <>
            {name}{' '}
            {version.signed && (
              <Badge component="span" color="success">
                {memoText.signed}
              </Badge>
            )}
          </>
        }
        details={[
          getName(version.createdBy),
          formatTimestamp(version.createdAt),
          formatFileSize(version.sizeBytes, language),
        ]}
      >
        <Group gap={0} wrap="nowrap">
          {isViewableDocument(version) && (
            <IconButton
              icon={ExpandIcon}
              label={formatMessage(memoText.viewFile, { name })}
              onClick={() =>
                openMemo(memo.id, {
                  view: 'file',
                  version: version.id === memo.currentVersionId ? undefined : version.id,
                })
              }
            />
          )}
          <VersionDownloadLink version={version} />
        </Group>
      </Row>
    );
  });
}

export function MemoHistory({ memo, projectData }: MemoContext): ReactNode {
  const list = usePagedList(routes.listMemoHistory, { params: { id: memo.id } });
  return <AuditEventList list={list} projectData={projectData} />;
}
