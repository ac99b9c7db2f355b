import {
  addDraftOperation,
  buildEditorPins,
  listMovableOperationIds,
  MARK_COLORS,
  type DocumentPoint,
  type EditorEvent,
  type EditorTool,
} from '@project-documentation/document-editor';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { DocumentVersion } from '../../files/document-source';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { toFolderTarget } from '../../navigation/actions';
import type { DocumentMode, RootParams, ScreenProps } from '../../navigation/params';
import { getCurrentTimestamp } from '../../runtime/account-context';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useFirstValue } from '../../runtime/use-first-value';
import { Banner, EmptyState, Header, IconButton, PendingState, Screen } from '../../ui';
import { useFolderContext } from '../folders/folder-hooks';
import type { MarkColorName } from './AnnotationToolbar';
import { getDocumentAccess, type DocumentAccess } from './document-access';
import { findDisplayedFile, useDocumentMemo } from './document-queries';
import { DocumentCanvas } from './DocumentCanvas';
import { DiscardButton, EditingFooter, ViewingFooter } from './DocumentFooter';
import { NewPinSheet, SelectedPinRow, usePinnedCards } from './PlanPins';
import { SignaturePad, type Signature } from './SignaturePad';
import { useDocumentDraft, type DocumentDraft } from './use-document-draft';
import { useDocumentView } from './use-document-view';

type Params = RootParams['DocumentEditor'];

export function DocumentEditorScreen({ route: { params } }: ScreenProps<'DocumentEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useDocumentMemo(params.memoId);
  // The editor stays open if its memo leaves the device. A saved edit is then listed as rejected.
  const firstMemo = useFirstValue(query.data);
  const memo = query.data ?? firstMemo;
  if (memo) return <DocumentLoader memo={memo} params={params} />;
  return query.data === null ? <EmptyState icon="lock" title={t('noAccess')} /> : <PendingState query={query} />;
}

function DocumentLoader({ memo: currentMemo, params }: { memo: DisplayedMemo; params: Params }): ReactNode {
  const { t } = useTranslation('plans');
  // Only a version that is outdated when the screen opens stays fixed. The current one follows the user's own edits.
  const [isOutdated] = useState((params.versionId ?? currentMemo.currentVersionId) !== currentMemo.currentVersionId);
  const memo = useMemo(() => {
    const versionCount = currentMemo.versions.findIndex(({ id }) => id === params.versionId) + 1;
    return isOutdated ? { ...currentMemo, versions: currentMemo.versions.slice(0, versionCount) } : currentMemo;
  }, [currentMemo, isOutdated, params.versionId]);
  const documentDraft = useDocumentDraft(memo, `document:${isOutdated ? params.versionId : memo.id}`);
  const folderQuery = useFolderContext(toFolderTarget(memo.folderId));
  const folderContext = useFirstValue(folderQuery.data);
  const file = findDisplayedFile(memo, documentDraft.base);

  if (!documentDraft.isLoaded || !folderContext) return <PendingState query={folderQuery} />;
  if (!file) return <EmptyState icon="cloud-upload" title={memo.title} message={t('noFileYet')} />;
  const access = getDocumentAccess(memo, folderContext, isOutdated);
  return <DocumentEditor {...{ memo, params, file, access, documentDraft }} />;
}

interface DocumentEditorProps {
  memo: DisplayedMemo;
  params: Params;
  file: DocumentVersion;
  access: DocumentAccess;
  documentDraft: DocumentDraft;
}

/** A restored draft continues in the mode of its last operation. */
function getInitialMode({ documentDraft, access, params }: DocumentEditorProps): DocumentMode {
  const lastOperation = documentDraft.draft.operations.at(-1);
  if (!lastOperation) return access.modes.includes(params.mode) ? params.mode : 'view';
  if (lastOperation.type === 'signature') return 'sign';
  return lastOperation.type === 'field' ? 'fill' : 'annotate';
}

function DocumentEditor(props: DocumentEditorProps): ReactNode {
  const { memo, params, file, access, documentDraft } = props;
  const { base, draft } = documentDraft;
  const { t } = useTranslation(['documents', 'plans']);
  const account = useAccount();
  const { haptics } = useDependencies();
  const [mode, setMode] = useState(() => getInitialMode(props));
  const [markTool, setMarkTool] = useState<EditorTool>('ink');
  const [colorName, setColorName] = useState<MarkColorName>('red');
  const [isSigning, setIsSigning] = useState(false);
  const [selectedPinId, setSelectedPinId] = useState(params.pinnedMemoId ?? null);
  const [newPinPoint, setNewPinPoint] = useState<DocumentPoint | null>(null);
  const { cards, filterBar } = usePinnedCards(memo);
  const selectedCard = cards.find(({ id }) => id === selectedPinId);

  const control = useDocumentView(
    file,
    {
      operations: useMemo(() => (base.sourceVersion ? [...base.operations, ...draft.operations] : []), [base, draft]),
      movableOperationIds: useMemo(() => listMovableOperationIds(draft), [draft]),
      pins: useMemo(() => (mode === 'view' ? buildEditorPins(cards) : []), [cards, mode]),
      tool: ({ view: 'pan', sign: 'pan', fill: 'fill', annotate: markTool } as const)[mode],
      color: MARK_COLORS[colorName],
      selectedPinId,
    },
    handleEvent,
    selectedCard?.pin,
  );

  function handleEvent(event: EditorEvent): void {
    if (event.type === 'operation') documentDraft.update((current) => addDraftOperation(current, event.operation));
    if (event.type === 'pin-pressed') setSelectedPinId(event.pinId);
    if (event.type === 'long-pressed' && mode === 'view' && access.canPin) {
      haptics.play('selection');
      setNewPinPoint(event.point);
    }
  }

  function changeSigning(isOpen: boolean): void {
    documentDraft.setBaseFixed(isOpen);
    setIsSigning(isOpen);
  }

  function placeSignature(signature: Signature): void {
    control.sendCommand({ type: 'place-signature', ...signature, signedAt: getCurrentTimestamp(account) });
    setMode('sign');
    setIsSigning(false);
  }

  function renderFooter(): ReactNode {
    const { openResult, sendCommand } = control;
    if (openResult?.type !== 'opened') return null;
    const onSign = (): void => changeSigning(true);
    if (mode === 'view') {
      const modes = access.modes.filter((option) => option !== 'fill' || openResult.fieldCount > 0);
      const showsPinHint = access.canPin && cards.length === 0 && openResult.fieldCount === 0;
      return modes.length > 0 && <ViewingFooter {...{ modes, showsPinHint, onSign }} onModeChange={setMode} />;
    }
    const tools = { markTool, colorName, onToolChange: setMarkTool, onColorChange: setColorName };
    return (
      <EditingFooter {...{ ...tools, mode, documentDraft, sendCommand, onSign }} onFinish={() => setMode('view')} />
    );
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.screen}>
      <Screen footer={renderFooter()}>
        <Header title={memo.title}>
          <IconButton icon="maximize" label={t('fitPage')} onPress={() => control.sendCommand({ type: 'fit-page' })} />
          {draft.operations.length > 0 && (
            <DiscardButton documentDraft={documentDraft} onFinish={() => setMode('view')} />
          )}
        </Header>
        {access.notice === 'outdated' && (
          <Banner tone="warning" message={t('plans:outdated', { number: memo.versions.length })} />
        )}
        {access.notice && access.notice !== 'outdated' && (
          <Banner tone="neutral" message={t(`restrictions.${access.notice}`)} />
        )}
        {documentDraft.isBaseOutdated && <Banner tone="warning" message={t('plans:draftOutdated')} />}
        {mode === 'view' && filterBar}
        <DocumentCanvas control={control} />
        {mode === 'view' && selectedCard && (
          <SelectedPinRow card={selectedCard} onClose={() => setSelectedPinId(null)} />
        )}
        {newPinPoint && <NewPinSheet plan={memo} point={newPinPoint} onClose={() => setNewPinPoint(null)} />}
        {isSigning && <SignaturePad defaultName="" onDone={placeSignature} onClose={() => changeSigning(false)} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
