import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOneOf } from '../../database/batch-statements';
import { memos } from '../../database/schema';
import { useDates } from '../../i18n/use-dates';
import { listMemos } from '../../memos/get-memo';
import type { NewTextMemoParams, ScreenProps } from '../../navigation/params';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { useFirstValue } from '../../runtime/use-first-value';
import { EmptyState, Header, PendingState } from '../../ui';
import type { CaptureFolder } from '../camera/capture-folder';
import { MissingFolderState } from '../camera/CaptureGate';
import { ShotStrip } from '../camera/ShotStrip';
import { useCaptureFolder } from '../camera/use-last-folder';
import { useNewMemoFields } from '../camera/use-new-memo-fields';
import { EMPTY_VALUES, getMemoValues, saveMemoChanges, saveNewMemo, type MemoValues } from './memo-values';
import { MemoForm } from './MemoForm';

const PREVIEW_SIZE = 96;

export function MemoEditorScreen({ route: { params } }: ScreenProps<'MemoEditor'>): ReactNode {
  if ('folderId' in params) return <NewMemoEditor params={params} />;
  return 'memoId' in params ? (
    <MemoChangeEditor memoIds={[params.memoId]} />
  ) : (
    <MemoChangeEditor memoIds={params.memoIds} isNewRecording />
  );
}

function NewMemoEditor({ params }: { params: NewTextMemoParams }): ReactNode {
  const { t } = useTranslation(['common', 'capture']);
  const folder = useCaptureFolder(params.folderId);
  return (
    <>
      <Header title={params.isDefect ? t('capture:editor.newDefect') : t(`kinds.${params.kind}`)} />
      {folder ? <NewMemoForm params={params} folder={folder} /> : <MissingFolderState folder={folder} />}
    </>
  );
}

function NewMemoForm({ params, folder }: { params: NewTextMemoParams; folder: CaptureFolder }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { createId } = useDependencies();
  const { currentDate } = useDates();
  const { getFields } = useNewMemoFields(params, folder);
  const { kind, title = '', checklistItems = [], isDefect = false } = params;
  const [initialValues] = useState<MemoValues>(() => ({
    ...EMPTY_VALUES,
    title,
    checklistItems: kind === 'checklist' ? checklistItems.map((text) => ({ id: createId(), text })) : null,
    defect: isDefect ? { assignee: null, dueDate: null } : null,
  }));

  return (
    <MemoForm
      draftKey={`newMemo:${folder.id}:${isDefect ? 'defect' : kind}:${title}`}
      projectId={folder.projectId}
      initialValues={initialValues}
      titlePlaceholder={getFields().title}
      autoTags={[t(`kinds.${kind}`), currentDate, folder.projectName]}
      focusesDescription={kind === 'note' && !isDefect}
      onSave={(values) => saveNewMemo(account, { ...getFields(), kind }, values)}
    />
  );
}

/** For several memos the form starts empty, and what the user enters goes to all of them. */
function MemoChangeEditor({ memoIds, isNewRecording }: { memoIds: string[]; isNewRecording?: boolean }): ReactNode {
  const { t } = useTranslation(['common', 'capture']);
  const account = useAccount();
  const query = useDatabaseQuery({
    key: ['editedMemos', memoIds],
    topics: memoIds.map((id) => `memo:${id}` as const),
    query: (reader) => listMemos(reader, isOneOf(memos.id, memoIds)),
  });
  // The form stays open if its memo leaves the device. The change is then listed as rejected.
  const loadedMemos = query.data?.length ? query.data : undefined;
  const firstMemos = useFirstValue(loadedMemos);
  const editedMemos = loadedMemos ?? firstMemos ?? [];
  const [memo] = editedMemos;
  if (!memo) return query.data ? <EmptyState icon="lock" title={t('noAccess')} /> : <PendingState query={query} />;

  const isSingle = memoIds.length === 1;
  const memoValues = isSingle ? getMemoValues(memo) : EMPTY_VALUES;
  return (
    <MemoForm
      draftKey={`memo:${memoIds.join()}`}
      projectId={memo.projectId}
      // A recording's default title is a placeholder, so that typing replaces it.
      initialValues={isNewRecording ? { ...memoValues, title: '' } : memoValues}
      titlePlaceholder={isSingle ? memo.title : t('capture:editor.sharedTitleHint')}
      autoTags={editedMemos.flatMap(({ kind, autoTags }) =>
        autoTags.map((tag) => (tag === kind ? t(`kinds.${kind}`) : tag)),
      )}
      onSave={async (values, initialValues) => {
        for (const memoId of memoIds) await saveMemoChanges(account, memoId, initialValues, values);
      }}
    >
      <Header title={isSingle ? t('capture:editor.editTitle') : t('memoCount', { count: memoIds.length })} />
      {memo.currentVersionId !== null && <ShotStrip memoIds={memoIds} size={PREVIEW_SIZE} />}
    </MemoForm>
  );
}
