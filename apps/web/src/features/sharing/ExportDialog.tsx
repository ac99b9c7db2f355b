import { Checkbox, Stack, Text } from '@mantine/core';
import { hasLevel, routes, type Folder, type Project } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { buildFileUrl } from '../../api/session';
import { desktopText } from '../../i18n/texts';
import { DownloadButton } from '../../ui/buttons';
import { closeDialog } from '../../ui/dialogs';

/** The browser's own download shows the progress and can cancel it. */
export function ExportDialog({ project, folder }: { project: Project; folder?: Folder }): ReactNode {
  const [allVersions, setAllVersions] = useState(false);
  const [evidence, setEvidence] = useState(false);
  const text = desktopText.export;
  return (
    <Stack>
      <Text>{formatMessage(text.introduction, { name: (folder ?? project).name })}</Text>
      <Checkbox
        label={text.allVersions}
        disabled={evidence}
        checked={allVersions || evidence}
        onChange={(event) => setAllVersions(event.target.checked)}
      />
      {!folder && hasLevel(project.level, 'manage') && (
        <Checkbox
          label={text.evidence}
          description={text.evidenceHint}
          checked={evidence}
          onChange={(event) => setEvidence(event.target.checked)}
        />
      )}
      <DownloadButton
        variant="filled"
        ml="auto"
        href={buildFileUrl(routes.exportProject, project.id, { folderId: folder?.id, allVersions, evidence })}
        onClick={closeDialog}
      />
    </Stack>
  );
}
