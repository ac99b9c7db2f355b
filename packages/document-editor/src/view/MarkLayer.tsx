import type { EditOperation } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import type { Mark, Size } from '../mark-geometry';
import type { EditorState } from '../protocol';
import { MarkShape } from './MarkShape';

interface MarkLayerProps {
  marks: Mark[];
  pageSize: Size;
  state: EditorState;
  onOperation: (operation: EditOperation) => void;
}

export function MarkLayer({ marks, pageSize, state, onOperation }: MarkLayerProps): ReactNode {
  return (
    <svg className="editor-layer editor-marks" viewBox={`0 0 ${pageSize.width} ${pageSize.height}`}>
      {marks.map((mark, index) => {
        const operationId = state.tool === 'eraser' && mark.type !== 'signature' ? mark.id : undefined;
        return (
          <g
            key={mark.id ?? index}
            data-mark={mark.type}
            className={operationId && 'editor-erasable'}
            onClick={operationId ? () => onOperation({ type: 'removeAnnotation', operationId }) : undefined}
          >
            <MarkShape mark={mark} pageSize={pageSize} language={state.language} timeZone={state.timeZone} />
          </g>
        );
      })}
    </svg>
  );
}
