import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshControl } from '../../api/use-refresh-control';
import { useOpenMemo } from '../../navigation/actions';
import { retryRejectedChanges } from '../../outbox/rejected-changes';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { EmptyState, Header, List, PendingState, Screen, SectionHeader, useDialogs } from '../../ui';
import { retryUpload } from '../../uploads/upload-actions';
import { PendingItem } from './PendingItem';
import { RejectedItem, SaveToFolderSheet } from './RejectedItem';
import { listUploadItems, UPLOAD_SECTIONS, type UploadItem, type UploadSection } from './upload-items';
import { UploadRow } from './UploadRow';

interface Heading {
  heading: UploadSection;
  /** The items that the heading's action applies to. */
  items: UploadItem[];
}

function addHeadings(allItems: UploadItem[]): (Heading | UploadItem)[] {
  return UPLOAD_SECTIONS.flatMap((heading) => {
    const items = allItems.filter(({ section }) => section === heading);
    return items.length > 0 ? [{ heading, items: heading === 'attention' ? items : [] }, ...items] : [];
  });
}

function renderRow({ item }: { item: Heading | UploadItem }): ReactNode {
  if ('heading' in item) return <SectionHeading {...item} />;
  if (item.state === 'accepted') return <SentItem item={item} />;
  return item.state === 'rejected' ? <RejectedItem item={item} /> : <PendingItem item={item} />;
}

export function UploadsScreen(): ReactNode {
  const { t } = useTranslation(['uploads', 'common']);
  const query = useDatabaseQuery({ key: ['uploadItems'], topics: ['outbox'], query: listUploadItems });
  const refreshControl = useRefreshControl();
  return (
    <Screen>
      <Header title={t('common:tabs.uploads')} />
      {query.data ? (
        <List
          data={addHeadings(query.data)}
          keyExtractor={(item) => ('heading' in item ? item.heading : `${item.state}:${item.memoId}`)}
          renderItem={renderRow}
          refreshControl={refreshControl}
          ListEmptyComponent={<EmptyState icon="cloud-upload" title={t('emptyTitle')} message={t('emptyMessage')} />}
        />
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}

function SectionHeading({ heading, items }: Heading): ReactNode {
  const { t } = useTranslation('uploads');
  const account = useAccount();
  const { showMenu } = useDialogs();
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  const rejectedIds = items.filter(({ state }) => state === 'rejected').map(({ memoId }) => memoId);
  const label = t('forAll', { count: items.length });

  async function retryAll(): Promise<void> {
    for (const { state, memoId, upload } of items) {
      if (state === 'rejected') await retryRejectedChanges(account, memoId);
      else if (upload) await retryUpload(account, upload.id);
    }
  }

  function showActions(): void {
    showMenu({
      title: label,
      items: [
        { label: t('retryAll'), icon: 'refresh-cw', onPress: retryAll },
        rejectedIds.length > 0 && {
          label: t('saveToFolder'),
          icon: 'folder-input',
          onPress: () => setIsPickingFolder(true),
        },
      ],
    });
  }

  return (
    <>
      <SectionHeader
        title={t(`sections.${heading}`)}
        action={items.length > 1 ? { label, onPress: showActions } : undefined}
      />
      {isPickingFolder && <SaveToFolderSheet memoIds={rejectedIds} onClose={() => setIsPickingFolder(false)} />}
    </>
  );
}

function SentItem({ item }: { item: UploadItem }): ReactNode {
  const { t } = useTranslation('uploads');
  const openMemo = useOpenMemo();
  return (
    <UploadRow
      item={item}
      status={{ label: t('states.done'), icon: 'check', tone: 'success' }}
      onPress={() => openMemo(item.memoId)}
    />
  );
}
