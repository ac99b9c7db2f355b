import type { MemoVersion } from '@project-documentation/domain';
import { useTranslation } from 'react-i18next';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';
import { replaceFile } from '../../uploads/upload-actions';

interface FileActions {
  replaceFile: (memo: DisplayedMemo) => Promise<void>;
  openInOtherApp: (version: MemoVersion) => Promise<void>;
}

/** The actions reject with an error that useDialogs can show. */
export function useFileActions(): FileActions {
  const { t } = useTranslation('files');
  const account = useAccount();
  const { filePicker, fileSystem, shareSheet } = useDependencies();
  const dialogs = useDialogs();

  return {
    async replaceFile(memo) {
      const isMedia = memo.kind === 'photo' || memo.kind === 'video';
      const [file] = await (isMedia ? filePicker.pickMedia : filePicker.pickDocuments)('single');
      if (!file) return;
      await replaceFile(account, memo, file);
      dialogs.showSuccess(t('replaced'));
    },
    async openInOtherApp(version) {
      // Only the server can render the file of an edit.
      if (version.sha256 === '' && version.operations.length > 0) return dialogs.showWarning(t('notRenderedYet'));
      if (!(await account.fileCache.findFile(version, 'file'))) dialogs.showSuccess(t('downloading'));
      const path = await account.fileCache.fetchFile(version, 'file');
      await shareSheet.shareFile({
        uri: fileSystem.getUri(path),
        fileName: version.fileName,
        mimeType: version.mimeType,
      });
    },
  };
}
