import { canDeleteMemo, canMoveMemo, hasLevel, requiresUpload } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Header, IconButton, useDialogs } from '../../ui';
import { DefectSheet } from '../defects/DefectSheet';
import { useFileActions } from '../files/use-file-actions';
import type { MemoContext } from './memo-context';
import { MoveMemosSheet } from './MoveMemosSheet';
import { PlanPickerSheet } from './PlanPickerSheet';
import { useConfirmMemoDeletion } from './use-confirm-memo-deletion';

export function MemoHeader({ context }: { context: MemoContext }): ReactNode {
  const { t } = useTranslation(['memos', 'common', 'defects', 'history']);
  const { memo, project, writeLevel } = context;
  const navigation = useNavigation();
  const account = useAccount();
  const { showMenu } = useDialogs();
  const { replaceFile, openInOtherApp } = useFileActions();
  const confirmDeletion = useConfirmMemoDeletion();
  const [sheetName, setSheetName] = useState<'move' | 'defect' | 'plan' | null>(null);
  const version = memo.versions.at(-1);
  const isOwn = memo.createdBy === account.userId;
  const isSigned = version?.signed ?? false;
  const canEdit = hasLevel(writeLevel, 'edit');

  function openMenu(): void {
    showMenu({
      title: memo.title,
      items: [
        version !== undefined && {
          label: t('actions.openInOtherApp'),
          icon: 'external-link',
          onPress: () => openInOtherApp(version),
        },
        canEdit &&
          !memo.defect && {
            label: t('defects:markAsDefect'),
            icon: 'triangle-alert',
            onPress: () => setSheetName('defect'),
          },
        canEdit && { label: t('actions.pin'), icon: 'map-pin', onPress: () => setSheetName('plan') },
        canEdit &&
          memo.pin !== null && {
            label: t('actions.removePin'),
            icon: 'x',
            onPress: () => updateMemo(account, memo.id, { pin: null }),
          },
        canMoveMemo(writeLevel, isOwn) && {
          label: t('common:move'),
          icon: 'folder-input',
          onPress: () => setSheetName('move'),
        },
        canEdit &&
          requiresUpload(memo) &&
          !isSigned && { label: t('actions.replaceFile'), icon: 'refresh-cw', onPress: () => replaceFile(memo) },
        !memo.pendingIds.includes(memo.id) && {
          label: t('history:title'),
          icon: 'history',
          onPress: () => navigation.navigate('MemoHistory', { memoId: memo.id, projectId: project.id }),
        },
        canDeleteMemo(writeLevel, { isOwn, isSigned }) && {
          label: t('common:delete'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => confirmDeletion([memo], () => navigation.goBack()),
        },
      ],
    });
  }

  return (
    <>
      <Header title={t(memo.defect ? 'defects:defect' : `common:kinds.${memo.kind}`)}>
        {canEdit && (
          <IconButton
            icon="pencil"
            label={t('common:edit')}
            onPress={() => navigation.navigate('MemoEditor', { memoId: memo.id })}
          />
        )}
        <IconButton icon="ellipsis" label={t('common:more')} onPress={openMenu} />
      </Header>
      {sheetName === 'move' && (
        <MoveMemosSheet projectId={project.id} memos={[memo]} onClose={() => setSheetName(null)} />
      )}
      {sheetName === 'plan' && <PlanPickerSheet memo={memo} onClose={() => setSheetName(null)} />}
      {sheetName === 'defect' && <DefectSheet context={context} onClose={() => setSheetName(null)} />}
    </>
  );
}
