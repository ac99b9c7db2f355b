import { palettes } from '@project-documentation/design-tokens';
import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactNode, type Ref } from 'react';
import type { PdfEngine } from '../pdf/pdf-engine';
import type { EditorEvent, EditorState } from '../protocol';
import { DocumentView, type EditorHandle } from './DocumentView';
import { openDocument, type DocumentSource, type OpenDocument } from './open-document';
import './editor.css';

export { createPdfEngine, type PdfEngine } from '../pdf/pdf-engine';
export type { DocumentSource, EditorHandle };

interface DocumentEditorProps {
  ref?: Ref<EditorHandle>;
  /** Called only for a PDF, so that a host can start the engine on first use. */
  getEngine: () => PdfEngine;
  /** A new object opens the file again. */
  source: DocumentSource;
  state: EditorState;
  onEvent: (event: EditorEvent) => void;
}

/** Shows a PDF or photo with the host's operations and pins drawn over it. It fills its parent and has no toolbar. */
export function DocumentEditor({ getEngine, source, ...viewProps }: DocumentEditorProps): ReactNode {
  const [opened, setOpened] = useState<{ source: DocumentSource; document: OpenDocument }>();
  const emitEvent = useEffectEvent(viewProps.onEvent);

  useEffect(() => {
    let isCurrent = true;
    const pendingResult = openDocument(source, getEngine);
    void pendingResult.then((result) => {
      if (!isCurrent) return;
      if (typeof result === 'string') emitEvent({ type: 'open-failed', reason: result });
      else setOpened({ source, document: result });
    });
    return () => {
      isCurrent = false;
      void pendingResult.then((result) => typeof result !== 'string' && result.close());
    };
  }, [source, getEngine]);

  const style = {
    background: palettes[viewProps.state.colorScheme].surfaceMuted,
    // Pages are white in both themes.
    '--editor-accent': palettes.light.primary,
    '--editor-field': palettes.light.primaryMuted,
  } as CSSProperties;

  return (
    <div className="editor" style={style}>
      {opened?.source === source && <DocumentView key={opened.document.id} document={opened.document} {...viewProps} />}
    </div>
  );
}
