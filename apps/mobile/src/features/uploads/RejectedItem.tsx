import type { Folder } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { discardRejectedChanges } from '../../outbox/discard-changes';
import { retryRejectedChanges, saveRejectedChangesToFolder } from '../../outbox/rejected-changes';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { Chip, ChipGroup, Text, useDialogs } from '../../ui';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { describeStoredError, listChangeTexts } from './describe-changes';
import type { UploadItem } from './upload-items';
import { UploadRow } from './UploadRow';

export function RejectedItem({ item }: { item: UploadItem }): ReactNode {
  const { t } = useTranslation(['uploads', 'common']);
  const language = useLanguage();
  const account = useAccount();
  const { fileSystem, shareSheet } = useDependencies();
  const { runAction, showConfirmation } = useDialogs();
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  const error = item.entries[0]?.error;
  const job = item.upload?.job;
  const texts = item.entries.flatMap(({ change }) => listChangeTexts(change, language)).filter(Boolean);

  function confirmDiscard(): void {
    showConfirmation({
      title: t('discardTitle', { name: item.title }),
      message: t('discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
      onConfirm: () => discardRejectedChanges(account, item.memoId),
    });
  }

  return (
    <UploadRow item={item} status={{ label: t('states.rejected'), icon: 'circle-alert', tone: 'danger' }}>
      <Text variant="secondary" color="danger">
        {error && describeStoredError(error, language)}
      </Text>
      {texts.length > 0 && (
        <Text selectable variant="secondary" color="text" numberOfLines={12}>
          {texts.join('\n')}
        </Text>
      )}
      <ChipGroup>
        <Chip icon="folder-input" label={t('saveToFolder')} onPress={() => setIsPickingFolder(true)} />
        <Chip
          icon="refresh-cw"
          label={t('common:retry')}
          onPress={() => runAction(() => retryRejectedChanges(account, item.memoId))}
        />
        {job && (
          <Chip
            icon="share-2"
            label={t('common:share')}
            onPress={() => runAction(() => shareSheet.shareFile({ ...job, uri: fileSystem.getUri(job.localUri) }))}
          />
        )}
        <Chip icon="trash-2" label={t('common:discard')} onPress={confirmDiscard} />
      </ChipGroup>
      {isPickingFolder && <SaveToFolderSheet memoIds={[item.memoId]} onClose={() => setIsPickingFolder(false)} />}
    </UploadRow>
  );
}

export function SaveToFolderSheet({ memoIds, onClose }: { memoIds: string[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation('uploads');
  const account = useAccount();
  const { runAction, showSuccess, showWarning } = useDialogs();

  async function saveToFolder(folder: Folder): Promise<void> {
    onClose();
    const outcomes = [];
    for (const memoId of memoIds) outcomes.push(await saveRejectedChangesToFolder(account, memoId, folder));
    if (outcomes.includes('signaturesOnly')) showWarning(t('savedSignaturesOnly', { name: folder.name }));
    else showSuccess(t('savedToFolder', { name: folder.name }));
  }

  return (
    <FolderPickerSheet
      title={t('saveToFolder')}
      onSelect={(folder) => runAction(() => saveToFolder(folder))}
      onClose={onClose}
    />
  );
}
