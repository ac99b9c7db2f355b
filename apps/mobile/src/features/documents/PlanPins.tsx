import type { DocumentPoint } from '@project-documentation/document-editor';
import { defectStatusSchema, type DefectStatus } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { memos } from '../../database/schema';
import type { DisplayedMemo, MemoCard } from '../../memos/displayed-memo';
import { useOpenMemo } from '../../navigation/actions';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Chip, ChipBar, IconButton, Row, Sheet, Toolbar } from '../../ui';
import { useCaptureFolder, useLastFolder } from '../camera/use-last-folder';
import { MemoThumbnail } from '../files/MemoThumbnail';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { listCards } from '../memos/card-queries';

type PinFilter = DefectStatus | 'all';

const matchesFilter = ({ defect }: MemoCard, filter: PinFilter): boolean =>
  filter === 'all' || defect?.status === filter;

/** Returns the pinned memos that pass the filter, and the bar that sets it. */
export function usePinnedCards(plan: DisplayedMemo): { cards: MemoCard[]; filterBar: ReactNode } {
  const { t } = useTranslation(['defects', 'common']);
  const [filter, setFilter] = useState<PinFilter>('all');
  const { data: allCards } = useDatabaseQuery({
    key: ['pinnedCards', plan.id],
    topics: [`projectMemos:${plan.projectId}`],
    query: (reader) => listCards(reader, eq(memos.planMemoId, plan.id)),
  });
  const cards = useMemo(() => (allCards ?? []).filter((card) => matchesFilter(card, filter)), [allCards, filter]);

  const filterBar = allCards?.some(({ defect }) => defect) && (
    <Toolbar>
      <ChipBar>
        {(['all', ...defectStatusSchema.options] as const).map((option) => (
          <Chip
            key={option}
            label={`${t(option === 'all' ? 'common:all' : `statuses.${option}`)} ${allCards.filter((card) => matchesFilter(card, option)).length}`}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipBar>
    </Toolbar>
  );
  return { cards, filterBar };
}

export function SelectedPinRow({ card, onClose }: { card: MemoCard; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['defects', 'common']);
  const openMemo = useOpenMemo();
  return (
    <Row
      title={card.title}
      subtitle={t(card.defect ? `statuses.${card.defect.status}` : `common:kinds.${card.kind}`)}
      leading={<MemoThumbnail key={card.id} card={card} style={styles.thumbnail} />}
      accessory={<IconButton icon="x" color="textMuted" label={t('common:close')} onPress={onClose} />}
      onPress={() => openMemo(card.id)}
    />
  );
}

interface NewPinSheetProps {
  plan: DisplayedMemo;
  point: DocumentPoint;
  onClose: () => void;
}

/** The new memo goes into the last used folder if that is in the plan's project, and otherwise beside the plan. */
export function NewPinSheet({ plan, point, onClose }: NewPinSheetProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const lastFolder = useLastFolder();
  const planFolder = useCaptureFolder(plan.folderId);
  const [chosenFolder, setChosenFolder] = useState<{ id: string; name: string } | 'choosing'>();
  if (lastFolder === undefined || planFolder === undefined) return null;

  const folder = chosenFolder ?? (lastFolder?.projectId === plan.projectId ? lastFolder : planFolder);
  if (!folder || folder === 'choosing') {
    return (
      <FolderPickerSheet
        title={t('common:folder')}
        projectId={plan.projectId}
        isProjectFixed
        onSelect={setChosenFolder}
        onClose={onClose}
      />
    );
  }

  const params = { folderId: folder.id, pin: { ...point, planMemoId: plan.id } };
  const actions = [
    { title: t('photoHere'), icon: 'camera', open: () => navigation.navigate('Camera', params) },
    {
      title: t('defectWithPhoto'),
      icon: 'triangle-alert',
      open: () => navigation.navigate('Camera', { ...params, isDefect: true }),
    },
    {
      title: t('defectAsText'),
      icon: 'sticky-note',
      open: () => navigation.navigate('MemoEditor', { ...params, kind: 'note', isDefect: true }),
    },
  ] as const;
  return (
    <Sheet title={t('atThisPoint')} onClose={onClose}>
      {actions.map(({ open, ...row }) => (
        <Row
          key={row.icon}
          {...row}
          color="text"
          onPress={() => {
            onClose();
            open();
          }}
        />
      ))}
      <Row icon="folder" title={t('common:folder')} value={folder.name} onPress={() => setChosenFolder('choosing')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 48, height: 48 } });
