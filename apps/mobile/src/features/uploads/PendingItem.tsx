import { formatFileSize } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLanguage } from '../../i18n/use-language';
import { cancelUpload } from '../../outbox/discard-changes';
import { isInitialChange } from '../../outbox/entry-states';
import { useIsOffline } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { IconButton, ProgressBar, Stack, Text, useDialogs } from '../../ui';
import { retryUpload } from '../../uploads/upload-actions';
import { RETRY_DELAYS_MS, type UploadEntry } from '../../uploads/upload-jobs';
import { describeStoredError } from './describe-changes';
import type { UploadItem } from './upload-items';
import { UploadRow, type UploadStatus } from './UploadRow';

export function PendingItem({ item }: { item: UploadItem }): ReactNode {
  const { t } = useTranslation('uploads');
  const language = useLanguage();
  const isOffline = useIsOffline();
  const job = item.upload?.job;
  const liveBytesSent = useStore(
    useAccount().uploads.store,
    (queue) => job && queue.progressByJobId[job.id]?.bytesSent,
  );
  const bytesSent = liveBytesSent ?? job?.bytesSent ?? 0;

  function getStatus(): UploadStatus {
    if (job?.state === 'failed') return { label: t('states.failed'), icon: 'circle-alert', tone: 'danger' };
    if (isOffline || (job?.state === 'paused' && job.nextAttemptAt !== null)) {
      return { label: t('states.offline'), icon: 'cloud-off', tone: 'warning' };
    }
    if (job?.sha256 === null) return { label: t('states.preparing'), icon: 'clock', tone: 'neutral' };
    if (job?.state === 'paused') return { label: t('states.wifi'), icon: 'wifi', tone: 'warning' };
    if (job?.state === 'queued' && job.attempts > 0) {
      const label = t('states.retrying', { attempts: job.attempts, maxAttempts: RETRY_DELAYS_MS.length });
      return { label, icon: 'refresh-cw', tone: 'warning' };
    }
    if (!job || job.state === 'queued') return { label: t('states.queued'), icon: 'clock', tone: 'neutral' };
    const sizes = { sent: formatFileSize(bytesSent, language), total: formatFileSize(job.totalBytes, language) };
    return { label: t('states.uploading'), icon: 'cloud-upload', tone: 'info', detail: t('progress', sizes) };
  }

  return (
    <UploadRow
      item={item}
      status={getStatus()}
      accessory={item.upload && <JobButtons name={item.title} upload={item.upload} />}
    >
      {job && (job.state === 'uploading' || bytesSent > 0) && (
        <ProgressBar label={item.title} progress={bytesSent / job.totalBytes} />
      )}
      {job?.error && (
        <Text variant="secondary" color={job.state === 'failed' ? 'danger' : 'textMuted'}>
          {describeStoredError(job.error, language)}
        </Text>
      )}
    </UploadRow>
  );
}

function JobButtons({ name, upload: { job, change } }: { name: string; upload: UploadEntry }): ReactNode {
  const { t } = useTranslation('uploads');
  const account = useAccount();
  const { runAction, showConfirmation } = useDialogs();

  function confirmCancellation(): void {
    showConfirmation({
      title: t('cancelTitle'),
      message: t(isInitialChange(change) ? 'cancelFirstMessage' : 'cancelVersionMessage', { name }),
      confirmLabel: t('cancelConfirm'),
      isDestructive: true,
      onConfirm: () => cancelUpload(account, job.id),
    });
  }

  return (
    <Stack>
      {job.error && (
        <IconButton
          icon="refresh-cw"
          label={t('retryItem', { name })}
          onPress={() => runAction(() => retryUpload(account, job.id))}
        />
      )}
      {job.state !== 'done' && (
        <IconButton icon="x" color="textMuted" label={t('cancelItem', { name })} onPress={confirmCancellation} />
      )}
    </Stack>
  );
}
