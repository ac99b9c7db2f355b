import type { OperationOfType } from '@project-documentation/domain';
import { useRef, type PointerEvent, type ReactNode } from 'react';
import type { Point, Size } from '../mark-geometry';
import { getBoxStyle } from './box-style';
import { clampNumber } from './viewport';

export type Stamp = OperationOfType<'signature'>;

const MIN_STAMP_WIDTH = 48;

interface StampFrameProps {
  stamp: Stamp;
  /** In CSS pixels. */
  pageSize: Size;
  onDrag: (stamp: Stamp) => void;
  onDrop: (stamp: Stamp) => void;
}

/** Dragging the frame moves the stamp, and dragging its corner resizes it. It never leaves the page. */
export function StampFrame({ stamp, pageSize, onDrag, onDrop }: StampFrameProps): ReactNode {
  const dragRef = useRef<{ start: Point; initial: Stamp; current: Stamp; isResizing: boolean }>(null);

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const isResizing = event.target !== event.currentTarget;
    dragRef.current = { start: { x: event.clientX, y: event.clientY }, initial: stamp, current: stamp, isResizing };
  }

  function handlePointerMove(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag) return;
    const { x, y, width, height } = drag.initial;
    const offsetX = (event.clientX - drag.start.x) / pageSize.width;
    const offsetY = (event.clientY - drag.start.y) / pageSize.height;
    if (drag.isResizing) {
      const requestedWidth = Math.max(width + offsetX, MIN_STAMP_WIDTH / pageSize.width);
      const factor = Math.min(requestedWidth / width, (1 - x) / width, (1 - y) / height);
      drag.current = { ...stamp, width: width * factor, height: height * factor };
    } else {
      drag.current = {
        ...stamp,
        x: clampNumber(x + offsetX, 0, 1 - width),
        y: clampNumber(y + offsetY, 0, 1 - height),
      };
    }
    onDrag(drag.current);
  }

  function handleDragEnd(): void {
    if (dragRef.current) onDrop(dragRef.current.current);
    dragRef.current = null;
  }

  return (
    <div
      data-handles-pointer
      className="editor-stamp-frame"
      style={getBoxStyle(stamp)}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handleDragEnd}
      onPointerCancel={handleDragEnd}
    >
      <div className="editor-stamp-handle" />
    </div>
  );
}
