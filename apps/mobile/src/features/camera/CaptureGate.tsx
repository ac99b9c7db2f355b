import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies, useSyncStatus } from '../../runtime/hooks';
import { Button, EmptyState, LoadingState, useDialogs } from '../../ui';
import { useImport } from '../import/use-import';
import { usePermission } from '../permissions/use-permission';

interface PermissionGateProps {
  name: 'camera' | 'microphone';
  folderId: string;
  children: ReactNode;
}

/** Asks for the permission at once. If it is denied, it explains why it is needed and offers the import. */
export function PermissionGate({ name, folderId, children }: PermissionGateProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useNavigation();
  const { linking } = useDependencies();
  const { runAction } = useDialogs();
  const { importMedia, importDocuments } = useImport();
  const permission = usePermission(name);

  const requestPermission = useEffectEvent(() => runAction(permission.request));
  useEffect(() => {
    if (permission.state === 'undetermined') requestPermission();
  }, [permission.state]);

  async function importInstead(): Promise<void> {
    const memoIds = await (name === 'camera' ? importMedia : importDocuments)(folderId);
    if (memoIds.length > 0) navigation.goBack();
  }

  if (permission.state === 'granted') return children;
  if (permission.state !== 'denied') return <LoadingState />;
  return (
    <EmptyState
      icon={name === 'camera' ? 'camera' : 'mic'}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}
      action={{ label: t('common:openSettings'), onPress: () => runAction(linking.openSystemSettings) }}
    >
      <Button label={t('import.action')} variant="plain" onPress={() => runAction(importInstead)} />
    </EmptyState>
  );
}

/** In place of a capture screen whose folder is loading (undefined) or accepts no memos (null). */
export function MissingFolderState({ folder }: { folder: null | undefined }): ReactNode {
  const { t } = useTranslation('capture');
  const { isSyncing } = useSyncStatus();
  if (folder === undefined || isSyncing) return <LoadingState />;
  return <EmptyState icon="lock" title={t('noFolderTitle')} message={t('noFolderMessage')} />;
}
