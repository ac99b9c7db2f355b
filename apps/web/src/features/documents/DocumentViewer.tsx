import { Alert, Button, Group, Text } from '@mantine/core';
import {
  addDraftOperation,
  buildEditorPins,
  listOperationsToSave,
  MARK_COLORS,
  type DocumentPoint,
  type EditorEvent,
  type EditorTool,
} from '@project-documentation/document-editor';
import type { EditorHandle } from '@project-documentation/document-editor/view';
import { hasLevel, isSignatureOperation, type Memo, type MemoVersion } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  MapPinPlusIcon,
  SignatureIcon,
  TextCursorInputIcon,
  type LucideIcon,
} from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { commonText, desktopText, editorText, homeText, planText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { confirmDiscarding, confirmLeavingDraft, openDialog } from '../../ui/dialogs';
import { reportFailure, showSuccess, showWarning } from '../../ui/feedback';
import { FullScreenView } from '../../ui/FullScreenView';
import type { MemoContext } from '../memos/memo-context';
import { NewMemoForm } from '../memos/NewMemoForm';
import { VersionDownloadLink } from '../memos/memo-tabs';
import { MemoStepButtons } from '../memos/MemoStepButtons';
import { PinList } from '../pins/PinList';
import { usePlanPins } from '../pins/use-plan-pins';
import { DocumentCanvas } from './DocumentCanvas';
import { EditorToolbar } from './EditorToolbar';
import { requestSignature, type Signature } from './SignatureDialog';
import { UndoButtons } from './UndoButtons';
import { useDocumentDraft } from './use-document-draft';

function findNotice(memo: Memo, { id, number, signed, editRestriction }: MemoVersion, canEdit: boolean): string | null {
  if (id !== memo.currentVersionId) return formatMessage(planText.outdated, { number });
  const restriction = signed ? 'signed' : editRestriction;
  return canEdit && restriction ? editorText.restrictions[restriction] : null;
}

export function DocumentViewer({ version, ...context }: MemoContext & { version: MemoVersion }): ReactNode {
  const { memo, projectData, writeLevel } = context;
  const { openMemo } = useUrlParameters();
  const editorRef = useRef<EditorHandle>(null);
  const [tool, setTool] = useState<EditorTool>('pan');
  const [color, setColor] = useState<string>(MARK_COLORS.red);
  /** Null until the document is open. */
  const [fieldCount, setFieldCount] = useState<number | null>(null);
  const { draft, baseVersions, changeDraft, discardDraft, saveDraft } = useDocumentDraft(memo, version);
  const planPins = usePlanPins(memo, editorRef, fieldCount !== null);

  const canEdit = hasLevel(writeLevel, 'edit') && version.id === memo.currentVersionId && !memo.formTemplateVersionId;
  const canSign = canEdit && version.editRestriction !== 'password' && version.editRestriction !== 'damaged';
  // Nothing is added to the content after someone has signed it, even before saving.
  const hasDraftSignature = draft.operations.some(isSignatureOperation);
  const canAnnotate = canSign && !version.signed && !hasDraftSignature;
  const canPin =
    writeLevel !== null &&
    !memo.formTemplateVersionId &&
    projectData.folders.some(({ level }) => hasLevel(level, 'edit'));
  const hasChanges = listOperationsToSave(draft).length > 0;
  const notice = findNotice(memo, version, canEdit);

  const saving = useMutation({ mutationFn: saveDraft });

  /** Returns the id of the memo that received the version. */
  async function saveChanges(): Promise<string> {
    setTool('pan');
    const { memoId } = await saving.mutateAsync();
    if (memoId === memo.id) {
      showSuccess(planText.savedAsVersion);
    } else {
      showWarning(homeText.dashboard.kinds['conflict-copy']);
      openMemo(memoId);
    }
    return memoId;
  }

  function leaveViewer(): void {
    const onLeave = (): void => openMemo(memo.id);
    if (hasChanges) confirmLeavingDraft({ onSave: async () => openMemo(await saveChanges()), onLeave });
    else onLeave();
  }

  function reportDefect(point: DocumentPoint): void {
    setTool('pan');
    const initialFields = {
      kind: 'note',
      folderId: memo.folderId,
      pin: { planMemoId: memo.id, ...point },
      defect: {},
    } as const;
    openDialog(desktopText.newDefect, <NewMemoForm projectData={projectData} initialFields={initialFields} />, 'lg');
  }

  function handleEvent(event: EditorEvent): void {
    if (event.type === 'opened') setFieldCount(event.fieldCount);
    if (event.type === 'operation' && !saving.isPending) changeDraft(addDraftOperation(draft, event.operation));
    if (event.type === 'pin-pressed') planPins.selectPin(event.pinId);
    if ((event.type === 'point-picked' || event.type === 'long-pressed') && canPin) reportDefect(event.point);
  }

  function focusField(direction: 'next' | 'previous'): void {
    editorRef.current?.runCommand({ type: 'focus-field', direction });
  }

  function placeSignature(signature: Signature): void {
    setTool('pan');
    editorRef.current?.runCommand({ type: 'place-signature', ...signature });
  }

  const actions = (
    <>
      <MemoStepButtons handlesArrowKeys={!hasChanges} />
      <VersionDownloadLink version={version} />
      {hasChanges && (
        <Button variant="default" onClick={() => confirmDiscarding(discardDraft)}>
          {commonText.discard}
        </Button>
      )}
      {canSign && (
        <Button
          variant="filled"
          disabled={!hasChanges}
          loading={saving.isPending}
          onClick={() => reportFailure(saveChanges())}
        >
          {commonText.save}
        </Button>
      )}
    </>
  );
  const renderToolButton = (name: EditorTool, Icon: LucideIcon, label: string): ReactNode => (
    <Button
      size="xs"
      variant={tool === name ? 'light' : 'default'}
      aria-pressed={tool === name}
      leftSection={<Icon size={14} />}
      onClick={() => setTool(tool === name ? 'pan' : name)}
    >
      {label}
    </Button>
  );

  return (
    <FullScreenView title={memo.title} actions={actions} onClose={leaveViewer}>
      {(canSign || canPin) && (
        <div className="toolbar">
          {canAnnotate && <EditorToolbar tool={tool} color={color} onToolChange={setTool} onColorChange={setColor} />}
          {canAnnotate && Boolean(fieldCount) && renderToolButton('fill', TextCursorInputIcon, editorText.fillForm)}
          {tool === 'fill' && (
            <Group gap={0}>
              <IconButton
                icon={ChevronLeftIcon}
                label={editorText.previousField}
                onClick={() => focusField('previous')}
              />
              <IconButton icon={ChevronRightIcon} label={editorText.nextField} onClick={() => focusField('next')} />
            </Group>
          )}
          {canSign && (
            <Button
              size="xs"
              variant="default"
              leftSection={<SignatureIcon size={14} />}
              disabled={fieldCount === null}
              onClick={() => requestSignature(editorText.sign, placeSignature)}
            >
              {editorText.sign}
            </Button>
          )}
          {canPin && renderToolButton('point', MapPinPlusIcon, desktopText.newDefect)}
          <Text c="dimmed" flex={1} truncate>
            {tool === 'point' ? desktopText.pickPoint : hasDraftSignature && editorText.placeSignature}
          </Text>
          <UndoButtons draft={draft} onChange={changeDraft} />
        </div>
      )}
      {notice && (
        <Alert color="warning" radius={0} flex="none">
          {notice}
        </Alert>
      )}
      <div className="columns">
        <DocumentCanvas
          editorRef={editorRef}
          versions={baseVersions}
          draft={draft}
          state={{ tool, color, pins: buildEditorPins(planPins.memos), selectedPinId: planPins.selectedId }}
          onEvent={handleEvent}
        />
        {planPins.hasPins && <PinList planPins={planPins} />}
      </div>
    </FullScreenView>
  );
}
