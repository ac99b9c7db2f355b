import { useTranslation } from 'react-i18next';
import type { SourceFile } from '../../adapters/files';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { useDescribeCaptureError } from '../camera/use-describe-capture-error';
import { importFiles } from './import-files';
import { pickFolderMedia } from './pick-folder-media';

const MAX_LISTED_FAILURE_COUNT = 4;

/** Each function shows its outcome and returns the ids of the new memos. */
interface Import {
  importMedia: (folderId: string) => Promise<string[]>;
  importDocuments: (folderId: string) => Promise<string[]>;
  importSharedFiles: (folderId: string, files: SourceFile[]) => Promise<string[]>;
}

export function useImport(): Import {
  const { t } = useTranslation('capture');
  const account = useAccount();
  const { filePicker } = useDependencies();
  const dialogs = useDialogs();
  const describeCaptureError = useDescribeCaptureError();

  async function importAndReport(folderId: string, files: SourceFile[]): Promise<string[]> {
    const { memoIds, failures } = await importFiles(account, folderId, files);
    const reasons = failures
      .slice(0, MAX_LISTED_FAILURE_COUNT)
      .map(({ fileName, error }) => `${fileName}: ${describeCaptureError(error)}`);
    if (failures.length > 0)
      dialogs.showFailure([t('import.failed', { count: failures.length }), ...reasons].join('\n'));
    else if (memoIds.length > 0) dialogs.showSuccess(t('import.added', { count: memoIds.length }));
    return memoIds;
  }

  return {
    importMedia: async (folderId) =>
      importAndReport(folderId, await pickFolderMedia(account.database, filePicker, folderId)),
    importDocuments: async (folderId) => importAndReport(folderId, await filePicker.pickDocuments('multiple')),
    importSharedFiles: importAndReport,
  };
}
