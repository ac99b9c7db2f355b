import { formatFileSize } from '@project-documentation/translations';
import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { offlineProjects } from '../../database/schema';
import { setAvailableOffline } from '../../files/offline-downloads';
import { useLanguage } from '../../i18n/use-language';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { ProgressBar, SwitchRow, useDialogs } from '../../ui';

export function OfflineProjectRow({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('files');
  const language = useLanguage();
  const account = useAccount();
  const dialogs = useDialogs();
  const { data: isAvailable = false } = useDatabaseQuery({
    key: ['isAvailableOffline', projectId],
    topics: ['offlineProjects'],
    query: async (reader) => (await reader.$count(offlineProjects, eq(offlineProjects.projectId, projectId))) > 0,
  });
  const progress = useStore(account.offlineDownloads.store, (state) => (isAvailable ? state[projectId] : undefined));
  const subtitle = progress
    ? t(`offline.${progress.state}`, { ...progress, size: formatFileSize(progress.storedBytes, language) })
    : t('offline.hint');

  return (
    <>
      <SwitchRow
        icon="download"
        title={t('offline.title')}
        subtitle={subtitle}
        value={isAvailable}
        onChange={(value) => dialogs.runAction(() => setAvailableOffline(account, projectId, value))}
      />
      {progress?.state === 'downloading' && (
        <ProgressBar label={subtitle} progress={progress.storedCount / progress.fileCount} />
      )}
    </>
  );
}
