import { Group } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { redoDraftOperation, undoDraftOperation, type EditorDraft } from '@project-documentation/document-editor';
import { Redo2Icon, Undo2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { editorText } from '../../i18n/texts';
import { IconButton } from '../../ui/buttons';

export function UndoButtons({
  draft,
  onChange,
}: {
  draft: EditorDraft;
  onChange: (draft: EditorDraft) => void;
}): ReactNode {
  const undoStep = draft.operations.length > 0 ? () => onChange(undoDraftOperation(draft)) : undefined;
  const redoStep = draft.undoneOperations.length > 0 ? () => onChange(redoDraftOperation(draft)) : undefined;
  useHotkeys([
    ['mod+Z', () => undoStep?.()],
    ['mod+Y', () => redoStep?.()],
    ['mod+shift+Z', () => redoStep?.()],
  ]);
  return (
    <Group gap={0}>
      <IconButton icon={Undo2Icon} label={editorText.undo} disabled={!undoStep} onClick={undoStep} />
      <IconButton icon={Redo2Icon} label={editorText.redo} disabled={!redoStep} onClick={redoStep} />
    </Group>
  );
}
