import { getKindForMimeType, type Folder } from '@project-documentation/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedContent } from '../../adapters/files';
import { toFolderTarget, useOpenTarget } from '../../navigation/actions';
import { createMemo } from '../../outbox/memo-actions';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import {
  Button,
  EmptyState,
  Header,
  joinDetails,
  Panel,
  PendingState,
  PickerField,
  Row,
  ScrollScreen,
  Section,
  useDialogs,
} from '../../ui';
import { findCaptureFolder, type CaptureFolder } from '../camera/capture-folder';
import { useLastFolder } from '../camera/use-last-folder';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { KIND_ICONS } from '../memos/kind-icons';
import { buildTitle } from './import-files';
import { useImport } from './use-import';

const getFirstLine = (text: string): string => buildTitle(text.trim().split('\n')[0] ?? '');

/** Files become file memos and texts become notes. The last used folder is preselected. */
export function IncomingShareScreen(): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const account = useAccount();
  const { incomingShare, linking } = useDependencies();
  const { runAction, showError } = useDialogs();
  const { importSharedFiles } = useImport();
  const openTarget = useOpenTarget();
  const contentQuery = useQuery({
    queryKey: ['sharedContent'],
    queryFn: incomingShare.getContent,
    gcTime: 0,
  });
  const lastFolder = useLastFolder();
  const [chosenFolder, setChosenFolder] = useState<CaptureFolder | null>(null);
  const [activity, setActivity] = useState<'picking' | 'saving' | null>(null);
  const content = contentQuery.data;
  const folder = chosenFolder ?? lastFolder;

  // Another share replaces the content while this screen is open.
  const { refetch } = contentQuery;
  useEffect(() => linking.subscribe(() => void refetch()), [linking, refetch]);

  async function chooseFolder({ id }: Folder): Promise<void> {
    setActivity(null);
    setChosenFolder(await findCaptureFolder(account.database, id));
  }

  async function saveContent({ files, texts }: SharedContent): Promise<void> {
    if (!folder) return setActivity('picking');
    setActivity('saving');
    try {
      // Like a refused file, a refused text is reported and stops nothing else.
      const textErrors: unknown[] = [];
      for (const description of texts) {
        const title = getFirstLine(description);
        await createMemo(account, { folderId: folder.id, kind: 'note', title, description }).catch((error: unknown) =>
          textErrors.push(error),
        );
      }
      await importSharedFiles(folder.id, files);
      if (textErrors.length > 0) showError(textErrors[0]);
      incomingShare.clear();
      openTarget(toFolderTarget(folder.id));
    } finally {
      setActivity(null);
    }
  }

  return (
    <ScrollScreen
      footer={
        content && (
          <Button
            label={t('common:save')}
            isLoading={activity === 'saving'}
            onPress={() => runAction(() => saveContent(content))}
          />
        )
      }
    >
      <Header title={t('import.sharedTitle')} />
      {content === undefined && <PendingState query={contentQuery} />}
      {content === null && (
        <EmptyState icon="share-2" title={t('import.nothingShared')} message={t('import.nothingSharedHint')} />
      )}
      {content && (
        <>
          <Panel>
            <PickerField
              label={t('common:folder')}
              placeholder={t('common:choose')}
              valueLabel={folder ? joinDetails([folder.projectName, folder.name]) : undefined}
              onPress={() => setActivity('picking')}
            />
          </Panel>
          <Section title={t('common:memoCount', { count: content.files.length + content.texts.length })}>
            {content.texts.map((text, index) => (
              <Row key={index} icon={KIND_ICONS.note} title={getFirstLine(text)} />
            ))}
            {content.files.map(({ uri, fileName, mimeType }) => (
              <Row key={uri} icon={KIND_ICONS[getKindForMimeType(mimeType)]} title={fileName} />
            ))}
          </Section>
        </>
      )}
      {activity === 'picking' && (
        <FolderPickerSheet
          title={t('common:folder')}
          projectId={folder?.projectId}
          onSelect={(selectedFolder) => runAction(() => chooseFolder(selectedFolder))}
          onClose={() => setActivity(null)}
        />
      )}
    </ScrollScreen>
  );
}
