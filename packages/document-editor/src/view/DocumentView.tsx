import { listRemainingOperations, type EditOperation } from '@project-documentation/domain';
import { documentEditorTranslations } from '@project-documentation/translations/document-editor';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { isMark } from '../mark-geometry';
import type { EditorCommand, EditorEvent, EditorState } from '../protocol';
import { createStamp } from './create-marks';
import { FieldLayer } from './FieldLayer';
import { MarkLayer } from './MarkLayer';
import type { OpenDocument } from './open-document';
import { PinMarker } from './PinMarker';
import { StampFrame, type Stamp } from './StampFrame';
import { TextMarkInput } from './TextMarkInput';
import { TileCanvas } from './TileCanvas';
import { useFieldFocus } from './use-field-focus';
import { useGestures } from './use-gestures';
import { useTools } from './use-tools';
import { useViewport } from './use-viewport';
import type { VisiblePage } from './viewport';

export interface EditorHandle {
  runCommand(command: EditorCommand): void;
}

interface DocumentViewProps {
  ref?: Ref<EditorHandle>;
  document: OpenDocument;
  state: EditorState;
  onEvent: (event: EditorEvent) => void;
}

export function DocumentView({ ref, document, state, onEvent }: DocumentViewProps): ReactNode {
  const { fields, pageSizes } = document;
  const containerRef = useRef<HTMLDivElement>(null);
  const viewport = useViewport(containerRef, document);
  const { stroke, typedMark, setTypedMark, handleGesture } = useTools(state, viewport, onEvent);
  const pageWidths = useMemo(() => pageSizes.map(({ width }) => width), [pageSizes]);
  const fieldFocus = useFieldFocus(fields, pageWidths, viewport, state.tool === 'fill');
  const [draggedStamp, setDraggedStamp] = useState<{ stamp: Stamp; replacedOperations: EditOperation[] }>();
  useGestures(containerRef, handleGesture);

  const operations = useMemo(() => listRemainingOperations(state.operations), [state.operations]);
  // A dropped stamp stays where it is until the host sends the new operations.
  const movedStamp = draggedStamp?.replacedOperations === operations ? draggedStamp.stamp : undefined;
  const marks = [...operations.filter(isMark), ...(stroke ? [stroke] : [])].map((mark) =>
    movedStamp && mark.id === movedStamp.id ? movedStamp : mark,
  );
  const emitOperation = (operation: EditOperation): void => onEvent({ type: 'operation', operation });

  function runCommand(command: EditorCommand): void {
    switch (command.type) {
      case 'go-to-page':
        return viewport.goToPage(command.pageIndex);
      case 'zoom':
        return viewport.zoomBy(command.factor, viewport.center);
      case 'fit-page':
        return viewport.fitPage();
      case 'focus-point':
        return viewport.focusPoint(command.point);
      case 'focus-field':
        return fieldFocus.stepField(command.direction);
      case 'place-signature':
        if (viewport.currentPage) emitOperation(createStamp(command, viewport.currentPage, viewport.center));
    }
  }
  useImperativeHandle(ref, () => ({ runCommand }));

  const emitEvent = useEffectEvent(onEvent);
  const isMeasured = viewport.size.width > 0;
  useEffect(() => {
    if (isMeasured) emitEvent({ type: 'opened', pageCount: pageSizes.length, fieldCount: fields.length });
  }, [isMeasured, pageSizes, fields]);
  const currentPageIndex = viewport.currentPage?.pageIndex;
  useEffect(() => {
    if (currentPageIndex !== undefined) emitEvent({ type: 'page-changed', pageIndex: currentPageIndex });
  }, [currentPageIndex]);

  function renderPage({ pageIndex, box }: VisiblePage): ReactNode {
    const pageSize = pageSizes[pageIndex] ?? box;
    const isOnPage = (item: { pageIndex: number }): boolean => item.pageIndex === pageIndex;
    const pageMarks = marks.filter(isOnPage);
    const hostTypedMark = typedMark && pageMarks.find(({ id }) => id === typedMark.id);
    const movableStamps = pageMarks.filter(
      (mark): mark is Stamp => mark.type === 'signature' && state.movableOperationIds.includes(mark.id ?? ''),
    );
    return (
      <div
        key={pageIndex}
        className="editor-page"
        style={{ transform: `translate(${box.x}px, ${box.y}px)`, width: box.width, height: box.height }}
      >
        {document.imageUrl && <img className="editor-layer" src={document.imageUrl} alt="" />}
        <FieldLayer
          fields={fields.filter(isOnPage)}
          operations={operations}
          pageHeight={pageSize.height}
          scale={box.height / pageSize.height}
          isEditable={state.tool === 'fill'}
          focus={fieldFocus}
          onOperation={emitOperation}
        />
        <MarkLayer
          marks={pageMarks.filter((mark) => mark !== hostTypedMark)}
          pageSize={pageSize}
          state={state}
          onOperation={emitOperation}
        />
        {movableStamps.map((stamp) => (
          <StampFrame
            key={stamp.id}
            stamp={stamp}
            pageSize={box}
            onDrag={(nextStamp) => setDraggedStamp({ stamp: nextStamp, replacedOperations: operations })}
            onDrop={emitOperation}
          />
        ))}
        {state.pins.filter(isOnPage).map((pin) => (
          <PinMarker
            key={pin.id}
            pin={pin}
            isSelected={pin.id === state.selectedPinId}
            onPress={() => onEvent({ type: 'pin-pressed', pinId: pin.id })}
          />
        ))}
        {typedMark && isOnPage(typedMark) && (
          <TextMarkInput
            mark={typedMark}
            hostText={hostTypedMark?.type === 'text' ? hostTypedMark.text : ''}
            label={documentEditorTranslations[state.language].tools.text}
            pageWidth={box.width}
            onOperation={emitOperation}
            onMarkChange={setTypedMark}
          />
        )}
      </div>
    );
  }

  return (
    <div ref={containerRef} className="editor-view" data-tool={state.tool}>
      {document.renderRegion && (
        <TileCanvas
          pages={viewport.visiblePages}
          size={viewport.size}
          renderRegion={document.renderRegion}
          onRendered={() => onEvent({ type: 'rendered' })}
        />
      )}
      {viewport.visiblePages.map(renderPage)}
    </div>
  );
}
