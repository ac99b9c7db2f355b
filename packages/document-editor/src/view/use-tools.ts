import type { OperationOfType } from '@project-documentation/domain';
import { useRef, useState } from 'react';
import type { Point } from '../mark-geometry';
import type { EditorEvent, EditorState } from '../protocol';
import { extendStroke, isStrokeTool, startStroke, startText, type Stroke } from './create-marks';
import type { Gesture } from './use-gestures';
import type { Viewport } from './use-viewport';
import { convertToPagePoint, findPageAt } from './viewport';

const DOUBLE_TAP_ZOOM = 2;

interface Tools {
  /** The stroke under the finger. It becomes an operation when the finger lifts. */
  stroke: Stroke | null;
  /** The text mark that is being typed. */
  typedMark: OperationOfType<'text'> | null;
  setTypedMark: (mark: OperationOfType<'text'> | null) => void;
  handleGesture: (gesture: Gesture) => void;
}

/** Decides what a gesture does with the selected tool. */
export function useTools(
  { tool, color }: EditorState,
  viewport: Viewport,
  onEvent: (event: EditorEvent) => void,
): Tools {
  const [stroke, setStroke] = useState<Stroke | null>(null);
  // Several pointer events can arrive between two renders, and each must extend the result of the last.
  const strokeRef = useRef<Stroke>(null);
  const [typedMark, setTypedMark] = useState<OperationOfType<'text'> | null>(null);
  if (typedMark && tool !== 'text') setTypedMark(null);

  function updateStroke(nextStroke: Stroke | null): void {
    strokeRef.current = nextStroke;
    setStroke(nextStroke);
  }

  function emitPoint(type: 'point-picked' | 'long-pressed', position: Point): void {
    const page = findPageAt(viewport.visiblePages, position);
    if (page) onEvent({ type, point: { pageIndex: page.pageIndex, ...convertToPagePoint(page, position) } });
  }

  function handleTap(position: Point): void {
    const page = findPageAt(viewport.visiblePages, position);
    if (!page) return;
    if (tool === 'ink') onEvent({ type: 'operation', operation: startStroke(tool, color, page, position) });
    if (tool === 'text') setTypedMark(startText(color, page, position));
    if (tool === 'point') emitPoint('point-picked', position);
  }

  function handleDrag({ start, position, offset }: Extract<Gesture, { type: 'drag' }>): void {
    const page = findPageAt(viewport.visiblePages, start);
    if (!page || !isStrokeTool(tool)) return viewport.panBy(offset);
    updateStroke(extendStroke(strokeRef.current ?? startStroke(tool, color, page, start), page, position));
  }

  function handleGesture(gesture: Gesture): void {
    switch (gesture.type) {
      case 'pan':
        return viewport.panBy(gesture.offset);
      case 'momentum':
        if (!isStrokeTool(tool)) viewport.panBy(gesture.offset);
        return;
      case 'zoom':
        return viewport.zoomBy(gesture.factor, gesture.origin);
      case 'drag':
        return handleDrag(gesture);
      case 'drag-end':
        if (strokeRef.current) onEvent({ type: 'operation', operation: strokeRef.current });
        return updateStroke(null);
      case 'drag-cancel':
        return updateStroke(null);
      case 'tap':
        return handleTap(gesture.position);
      case 'double-tap':
        if (tool === 'pan') viewport.zoomBy(DOUBLE_TAP_ZOOM, gesture.position);
        return;
      case 'long-press':
        if (tool === 'pan') emitPoint('long-pressed', gesture.position);
        if (tool === 'point') emitPoint('point-picked', gesture.position);
    }
  }

  return { stroke, typedMark, setTypedMark, handleGesture };
}
