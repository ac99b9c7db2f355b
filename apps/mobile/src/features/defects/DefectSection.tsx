import { hasLevel, listNextDefectStatuses, type Defect, type DefectStatus } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { useNavigation } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memos } from '../../database/schema';
import { useLanguage } from '../../i18n/use-language';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { useOpenMemo } from '../../navigation/actions';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Button, Inline, Panel, Row, Section, Stack, useDialogs } from '../../ui';
import { listCards } from '../memos/card-queries';
import { useMemoContext, type MemoContext } from '../memos/memo-context';
import { MemoCardRow } from '../memos/MemoCardRow';
import { MemoTile, TileRow } from '../memos/MemoTile';
import { useGetAssigneeName } from './defect-hooks';
import { DefectSheet } from './DefectSheet';

export function DefectSection({ context, defect }: { context: MemoContext; defect: Defect }): ReactNode {
  const { t } = useTranslation(['defects', 'common']);
  const { memo, writeLevel } = context;
  const language = useLanguage();
  const account = useAccount();
  const navigation = useNavigation();
  const getAssigneeName = useGetAssigneeName();
  const { runAction, showSuccess } = useDialogs();
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = hasLevel(writeLevel, 'edit');
  const canAddPhoto = canEdit && defect.status !== 'accepted';
  const nextStatuses = listNextDefectStatuses(defect.status, writeLevel);

  async function changeStatus(status: DefectStatus): Promise<void> {
    await updateMemo(account, memo.id, { defect: { status } });
    showSuccess(`${t('status')}: ${t(`statuses.${status}`)}`);
  }

  return (
    <>
      <Section title={t('assignee')} footer={defect.number === null ? t('numberPending') : undefined}>
        <Row
          title={getAssigneeName(defect.assignee)}
          subtitle={defect.dueDate ? t('due', { date: formatDate(defect.dueDate, language) }) : undefined}
          onPress={canEdit ? () => setIsEditing(true) : undefined}
        />
        {(canAddPhoto || nextStatuses.length > 0) && (
          <Panel>
            <Stack gap="sm">
              {canAddPhoto && (
                <Button
                  label={t('addRepairPhoto')}
                  icon="camera"
                  variant="capture"
                  onPress={() => navigation.navigate('Camera', { folderId: memo.folderId, repairOfMemoId: memo.id })}
                />
              )}
              {nextStatuses.length > 0 && (
                <Inline wrap>
                  {nextStatuses.map((status) => (
                    <Button
                      key={status}
                      label={t(`statusActions.${status}`)}
                      variant={status === 'open' ? 'secondary' : 'primary'}
                      fill
                      onPress={() => runAction(() => changeStatus(status))}
                    />
                  ))}
                </Inline>
              )}
            </Stack>
          </Panel>
        )}
      </Section>
      <RepairPhotos memo={memo} />
      {isEditing && <DefectSheet context={context} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function RepairPhotos({ memo }: { memo: DisplayedMemo }): ReactNode {
  const { t } = useTranslation('defects');
  const openMemo = useOpenMemo();
  const { data: cards = [] } = useDatabaseQuery({
    key: ['repairs', memo.id],
    topics: [`projectMemos:${memo.projectId}`],
    query: (reader) => listCards(reader, eq(memos.repairOfMemoId, memo.id)),
  });
  if (cards.length === 0) return null;
  return (
    <Section title={t('repairPhotos')}>
      <TileRow>
        {cards.map((card) => (
          <MemoTile key={card.id} card={card} onPress={openMemo} />
        ))}
      </TileRow>
    </Section>
  );
}

/** Links a photo of a repair back to its defect. */
export function RepairedDefectSection({ defectMemoId }: { defectMemoId: string }): ReactNode {
  const { t } = useTranslation('defects');
  const openMemo = useOpenMemo();
  const card = useMemoContext(defectMemoId).data?.card;
  return (
    card && (
      <Section title={t('repairOf')}>
        <MemoCardRow card={card} onPress={openMemo} />
      </Section>
    )
  );
}
