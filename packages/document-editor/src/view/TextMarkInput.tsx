import type { EditOperation, OperationOfType } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { v4 as createId } from 'uuid';
import { LINE_HEIGHT } from '../mark-geometry';
import { getPointStyle } from './box-style';
import { useOptimisticText } from './use-optimistic-text';

const MAX_TEXT_LENGTH = 2_000;

interface TextMarkInputProps {
  mark: OperationOfType<'text'>;
  /** The text of the mark in the host's state. */
  hostText: string;
  label: string;
  pageWidth: number;
  onOperation: (operation: EditOperation) => void;
  onMarkChange: (mark: OperationOfType<'text'> | null) => void;
}

export function TextMarkInput({
  mark,
  hostText,
  label,
  pageWidth,
  onOperation,
  onMarkChange,
}: TextMarkInputProps): ReactNode {
  const [text, setText] = useOptimisticText(hostText);

  function changeText(nextText: string): void {
    if (nextText === text) return;
    setText(nextText);
    if (nextText) return onOperation({ ...mark, text: nextText });
    if (mark.id) onOperation({ type: 'removeAnnotation', operationId: mark.id });
    onMarkChange({ ...mark, id: createId() });
  }

  return (
    <textarea
      autoFocus
      data-handles-pointer
      className="editor-text-input"
      aria-label={label}
      placeholder={label}
      wrap="off"
      rows={text.split('\n').length}
      maxLength={MAX_TEXT_LENGTH}
      style={{
        ...getPointStyle(mark),
        width: `${(1 - mark.x) * 100}%`,
        color: mark.color,
        fontSize: (mark.fontSize ?? 0) * pageWidth,
        lineHeight: LINE_HEIGHT,
      }}
      value={text}
      onChange={(event) => changeText(event.target.value.trimStart())}
      onBlur={() => onMarkChange(null)}
      onKeyDown={(event) => event.key === 'Escape' && onMarkChange(null)}
    />
  );
}
