import {
  FILE_CHUNK_BYTES,
  MARK_COLORS,
  type DocumentPoint,
  type EditorCommand,
  type EditorEvent,
  type EditorMessage,
  type EditorState,
  type HostMessage,
} from '@project-documentation/document-editor';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { FileSystem } from '../../adapters/files';
import type { DocumentViewHandle, DocumentViewProps } from '../../adapters/views';
import { fetchDocumentSource, type DocumentSource, type DocumentVersion } from '../../files/document-source';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs, useThemeName } from '../../ui';

const DEFAULT_STATE = {
  operations: [],
  movableOperationIds: [],
  tool: 'pan',
  color: MARK_COLORS.red,
  pins: [],
  selectedPinId: null,
} satisfies Partial<EditorState>;

type OpenResult = Extract<EditorEvent, { type: 'opened' | 'open-failed' }>;

export interface DocumentViewControl {
  viewProps: DocumentViewProps;
  sourceQuery: UseQueryResult<DocumentSource>;
  /** Null while the document loads. */
  openResult: OpenResult | null;
  pageIndex: number;
  sendCommand: (command: EditorCommand) => void;
  submitPassword: (password: string) => void;
}

function postMessage(view: DocumentViewHandle | null, message: HostMessage): void {
  view?.postMessage(JSON.stringify(message));
}

async function sendFile(
  view: DocumentViewHandle,
  fileSystem: FileSystem,
  { path, mimeType }: DocumentSource,
  signal: AbortSignal,
): Promise<void> {
  const sizeBytes = (await fileSystem.getSizeBytes(fileSystem.getUri(path))) ?? 0;
  for (let index = 0; index * FILE_CHUNK_BYTES < sizeBytes; index++) {
    const base64 = await fileSystem.readBase64(path, index * FILE_CHUNK_BYTES, FILE_CHUNK_BYTES);
    if (signal.aborted) return;
    postMessage(view, { type: 'file-chunk', index, base64 });
  }
  postMessage(view, { type: 'open', mimeType });
}

/**
 * Connects the editor's page to a file and a state. The page holds nothing of its own, so everything is sent again
 * when it reports `ready` after the system has killed it. Only changed properties are sent, so memoize their values.
 */
export function useDocumentView(
  version: DocumentVersion,
  partialState: Partial<EditorState>,
  onEvent: (event: EditorEvent) => void,
  initialPoint?: DocumentPoint | null,
): DocumentViewControl {
  const { dependencies, fileCache } = useAccount();
  const { showError } = useDialogs();
  const sourceQuery = useQuery({
    queryKey: ['documentSource', version.id],
    queryFn: () => fetchDocumentSource(fileCache, version),
    gcTime: 0,
  });
  const [view, setView] = useState<DocumentViewHandle | null>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [openResult, setOpenResult] = useState<OpenResult | null>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const sentState = useRef<Partial<EditorState>>({});
  const state: EditorState = {
    ...DEFAULT_STATE,
    language: useLanguage(),
    timeZone: useDates().timeZone,
    colorScheme: useThemeName(),
    ...partialState,
  };

  useEffect(() => {
    const changes = Object.entries(state).filter(
      ([name, value]) => value !== sentState.current[name as keyof EditorState],
    );
    if (loadCount === 0 || changes.length === 0) return;
    sentState.current = state;
    postMessage(view, { type: 'state', state: Object.fromEntries(changes) });
  });

  // A loss of access must not delete the file that is being signed.
  useEffect(() => fileCache.retainFiles(version.memoId), [fileCache, version.memoId]);

  const source = sourceQuery.data;
  useEffect(() => {
    if (!view || !source || loadCount === 0) return;
    const controller = new AbortController();
    sendFile(view, dependencies.fileSystem, source, controller.signal).catch(showError);
    return () => controller.abort();
  }, [view, source, loadCount, dependencies, showError]);

  function handleMessage(text: string): void {
    const message = JSON.parse(text) as EditorMessage;
    if (message.type === 'ready') {
      sentState.current = {};
      setOpenResult(null);
      setLoadCount((count) => count + 1);
      return;
    }
    if (message.type === 'opened' || message.type === 'open-failed') setOpenResult(message);
    if (message.type === 'opened' && pageIndex > 0) postMessage(view, { type: 'go-to-page', pageIndex });
    if (message.type === 'opened' && initialPoint) postMessage(view, { type: 'focus-point', point: initialPoint });
    if (message.type === 'page-changed') setPageIndex(message.pageIndex);
    onEvent(message);
  }

  return {
    viewProps: { ref: setView, onMessage: handleMessage },
    sourceQuery,
    openResult,
    pageIndex,
    sendCommand: (command) => postMessage(view, command),
    submitPassword(password) {
      setOpenResult(null);
      postMessage(view, { type: 'open', mimeType: version.mimeType, password });
    },
  };
}
