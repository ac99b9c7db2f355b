import { Alert, Box, Stack, Text } from '@mantine/core';
import { getKindForMimeType, routes, type Memo } from '@project-documentation/domain';
import { formatFileSize, formatMessage } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { buildFileUrl } from '../../api/session';
import { language } from '../../i18n/language';
import { desktopText, memoText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { DownloadButton } from '../../ui/buttons';
import { isViewableDocument } from './memo-context';
import { Thumbnail } from './Thumbnail';

export function MemoPreview({ memo }: { memo: Memo }): ReactNode {
  const { buildMemoLink } = useUrlParameters();
  const [unplayableVersionId, setUnplayableVersionId] = useState<string>();
  const version = memo.versions.at(-1);
  if (!version) return null;
  const kind = getKindForMimeType(version.mimeType);
  const previewUrl = version.previewState === 'ready' ? buildFileUrl(routes.getVersionPreview, version.id) : undefined;
  const playerProps = {
    controls: true,
    preload: 'metadata',
    src: buildFileUrl(routes.getVersionFile, version.id),
    onError: () => setUnplayableVersionId(version.id),
  };

  if (unplayableVersionId === version.id)
    return (
      <Alert m="md" color="warning">
        {desktopText.unplayable}
      </Alert>
    );
  if (kind === 'video') return <video className="preview" poster={previewUrl} {...playerProps} />;
  if (kind === 'audio') return <Box component="audio" w="100%" px="md" mt="md" {...playerProps} />;
  if (!isViewableDocument(version))
    return (
      <Stack align="center" gap="sm" p="xl" bg="var(--surfaceMuted)">
        <Text ta="center" className="user-text">
          {version.fileName} · {formatFileSize(version.sizeBytes, language)}
        </Text>
        <DownloadButton href={buildFileUrl(routes.getVersionFile, version.id, { download: true })} />
      </Stack>
    );
  return (
    <Link
      to={buildMemoLink(memo.id, { view: 'file' })}
      aria-label={formatMessage(memoText.viewFile, { name: memo.title })}
      style={{ cursor: 'zoom-in' }}
    >
      {previewUrl ? (
        <img className="preview" src={previewUrl} alt="" />
      ) : (
        <Thumbnail memo={{ kind, currentVersion: null }} width="100%" height={220} />
      )}
    </Link>
  );
}
