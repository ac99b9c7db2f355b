import { formatFileSize } from '@project-documentation/translations';
import { eq, sql, sum } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reader } from '../../database/database';
import { cachedFiles, uploadJobs } from '../../database/schema';
import { evictFiles } from '../../files/evict-files';
import { useLanguage } from '../../i18n/use-language';
import { useSettings } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import type { Settings } from '../../runtime/settings';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Row, Section, SwitchRow, useDialogs } from '../../ui';

const CACHE_LIMITS_BYTES = [250_000_000, 1_000_000_000, 4_000_000_000];

async function getStorageUse(reader: Reader): Promise<Record<'downloadedBytes' | 'sentBytes' | 'unsentBytes', number>> {
  const [downloads] = await reader.select({ sizeBytes: sum(cachedFiles.sizeBytes) }).from(cachedFiles);
  const [uploads] = await reader
    .select({
      sizeBytes: sum(uploadJobs.totalBytes),
      sentBytes: sum(sql`${uploadJobs.totalBytes} * (${eq(uploadJobs.state, 'done')})`),
    })
    .from(uploadJobs);
  const sentBytes = Number(uploads?.sentBytes);
  return {
    downloadedBytes: Number(downloads?.sizeBytes),
    sentBytes,
    unsentBytes: Number(uploads?.sizeBytes) - sentBytes,
  };
}

/** The upload and storage settings of the Profile screen. */
export function StorageSection(): ReactNode {
  const { t } = useTranslation('files');
  const language = useLanguage();
  const account = useAccount();
  const settings = useSettings();
  const dialogs = useDialogs();
  const { data: storageUse } = useDatabaseQuery({
    key: ['storageUse'],
    topics: ['cachedFiles', 'outbox'],
    query: getStorageUse,
  });

  const formatSize = (sizeBytes = 0): string => formatFileSize(sizeBytes, language);
  const updateSettings = (changes: Partial<Settings>): void =>
    dialogs.runAction(() => account.settings.update(changes));

  function chooseCacheLimit(): void {
    const items = CACHE_LIMITS_BYTES.map((cacheLimitBytes) => ({
      label: formatSize(cacheLimitBytes),
      isSelected: cacheLimitBytes === settings.cacheLimitBytes,
      onPress: () => updateSettings({ cacheLimitBytes }),
    }));
    dialogs.showMenu({ title: t('storage.limit'), items });
  }

  async function clearDownloads(): Promise<void> {
    let hasEvicted = true;
    while (hasEvicted) hasEvicted = await evictFiles(account, 0);
  }

  return (
    <>
      <Section title={t('mobileData.title')}>
        <SwitchRow
          icon="wifi"
          title={t('mobileData.videosOnWifi')}
          subtitle={account.dependencies.mediaStore.hasDetachedTransfers ? t('mobileData.videosOnWifiHint') : undefined}
          value={settings.uploadsVideosOnWifiOnly}
          onChange={(uploadsVideosOnWifiOnly) => updateSettings({ uploadsVideosOnWifiOnly })}
        />
        <SwitchRow
          icon="image"
          title={t('mobileData.save')}
          subtitle={t('mobileData.saveHint')}
          value={settings.savesMobileData}
          onChange={(savesMobileData) => updateSettings({ savesMobileData })}
        />
      </Section>
      <Section title={t('storage.title')} footer={t('storage.footer')}>
        <Row icon="cloud-upload" title={t('storage.unsent')} value={formatSize(storageUse?.unsentBytes)} />
        <Row icon="history" title={t('storage.sent')} value={formatSize(storageUse?.sentBytes)} />
        <Row icon="download" title={t('storage.downloads')} value={formatSize(storageUse?.downloadedBytes)} />
        <Row
          icon="hard-drive"
          title={t('storage.limit')}
          value={formatSize(settings.cacheLimitBytes)}
          onPress={chooseCacheLimit}
        />
        <Row
          icon="trash-2"
          color="primary"
          title={t('storage.clear')}
          onPress={() => dialogs.runAction(clearDownloads)}
        />
      </Section>
    </>
  );
}
