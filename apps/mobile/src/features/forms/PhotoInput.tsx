import { LIMITS, toggleItem, type Folder } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { and, eq } from 'drizzle-orm';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitIntoBatches } from '../../database/batch-statements';
import { memos } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';
import { useOpenMemo } from '../../navigation/actions';
import { useAccount } from '../../runtime/runtime-context';
import {
  Button,
  EmptyState,
  Field,
  Inline,
  List,
  LoadingState,
  Sheet,
  useDialogs,
  useRowLimit,
  type FieldProps,
} from '../../ui';
import { listCards } from '../memos/card-queries';
import { MemoTile, TileRow, useGridColumnCount } from '../memos/MemoTile';
import { useProjectPhotos } from '../projects/use-projects';
import { PhotoGrid } from './PhotoGrid';

const PAGE_SIZE = 60;

interface PhotoInputProps extends FieldProps {
  /** Where the form lies. New photos are saved there, and existing ones come from its project. */
  folder: Folder;
  memoIds: string[];
  onChange: (memoIds: string[]) => void;
}

export function PhotoInput({ folder, memoIds, onChange, ...fieldProps }: PhotoInputProps): ReactNode {
  const { t } = useTranslation(['forms', 'common', 'projects']);
  const navigation = useNavigation();
  const { database, userId } = useAccount();
  const { runAction, showMenu } = useDialogs();
  const openMemo = useOpenMemo();
  const [isPicking, setIsPicking] = useState(false);

  async function listOwnPhotoIds(): Promise<string[]> {
    const isOwnPhoto = and(eq(memos.folderId, folder.id), eq(memos.kind, 'photo'), eq(memos.createdBy, userId));
    return (await listCards(database, isOwnPhoto, LIMITS.maxRowsPerFormField)).map(({ id }) => id).reverse();
  }

  async function addNewPhotos(): Promise<void> {
    const previousIds = await listOwnPhotoIds();
    navigation.navigate('Camera', { folderId: folder.id });
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => resolve(unsubscribe()));
    });
    onChange([...memoIds, ...(await listOwnPhotoIds()).filter((id) => !previousIds.includes(id))]);
  }

  function openPhotoMenu({ id, title }: MemoCard): void {
    showMenu({
      title,
      items: [
        { label: t('common:open'), icon: 'image', onPress: () => openMemo(id) },
        { label: t('common:remove'), icon: 'x', onPress: () => onChange(toggleItem(memoIds, id)) },
      ],
    });
  }

  return (
    <Field {...fieldProps}>
      <PhotoGrid memoIds={memoIds} onPress={openPhotoMenu} />
      <Inline wrap>
        <Button label={t('choosePhotos')} icon="images" variant="secondary" fill onPress={() => setIsPicking(true)} />
        <Button
          label={t('projects:folder.camera')}
          icon="camera"
          variant="capture"
          fill
          onPress={() => runAction(addNewPhotos)}
        />
      </Inline>
      {isPicking && (
        <PhotoPickerSheet folder={folder} memoIds={memoIds} onChange={onChange} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}

function PhotoPickerSheet({
  folder: { projectId },
  memoIds,
  onChange,
  onClose,
}: Omit<PhotoInputProps, 'label'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const columnCount = useGridColumnCount();
  const { limit, loadMore } = useRowLimit(PAGE_SIZE);
  const cards = useProjectPhotos(projectId, limit);
  return (
    <Sheet
      title={t('choosePhotos')}
      isFullHeight
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <List
        data={splitIntoBatches(cards ?? [], columnCount)}
        keyExtractor={(_row, index) => String(index)}
        onEndReached={() => loadMore(cards?.length)}
        ListEmptyComponent={cards ? <EmptyState icon="images" title={t('noPhotos')} /> : <LoadingState />}
        renderItem={({ item: row }) => (
          <TileRow>
            {row.map((card) => (
              <MemoTile
                key={card.id}
                card={card}
                isSelected={memoIds.includes(card.id)}
                onPress={(id) => onChange(toggleItem(memoIds, id))}
              />
            ))}
          </TileRow>
        )}
      />
    </Sheet>
  );
}
