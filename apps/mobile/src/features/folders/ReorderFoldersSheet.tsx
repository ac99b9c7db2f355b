import { routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { EmptyState, List, MoveButtons, Row, Sheet, useDialogs } from '../../ui';
import { useProjectFolders } from './folder-hooks';

export function ReorderFoldersSheet({
  projectId,
  parentId,
  onClose,
}: {
  projectId: string;
  parentId: string | null;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('projects');
  const sendRequest = useSendRequest();
  const { runAction } = useDialogs();
  const siblings = useProjectFolders(projectId)?.filter((folder) => folder.parentId === parentId);
  return (
    <Sheet title={t('folder.reorder')} isFullHeight onClose={onClose}>
      <List
        data={siblings ?? []}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={siblings && <EmptyState icon="folder" title={t('folder.noSubfolders')} />}
        renderItem={({ item: { id, name }, index, data }) => {
          const moveFolder = (offset: number): void =>
            runAction(() => sendRequest(routes.updateFolder, { params: { id }, body: { order: index + offset } }));
          return (
            <Row
              icon="folder"
              title={name}
              accessory={<MoveButtons name={name} index={index} count={data.length} onMove={moveFolder} />}
            />
          );
        }}
      />
    </Sheet>
  );
}
