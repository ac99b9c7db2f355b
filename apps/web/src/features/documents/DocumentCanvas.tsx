import wasmUrl from '@embedpdf/pdfium/pdfium.wasm?url';
import { Box, Flex, Group, NativeSelect, Paper, PasswordInput, useComputedColorScheme } from '@mantine/core';
import { NetworkError } from '@project-documentation/api-client';
import {
  EMPTY_DRAFT,
  listMovableOperationIds,
  MARK_COLORS,
  type EditorCommand,
  type EditorDraft,
  type EditorEvent,
  type EditorState,
  type OpenFailure,
} from '@project-documentation/document-editor';
import {
  createPdfEngine,
  DocumentEditor,
  type EditorHandle,
  type PdfEngine,
} from '@project-documentation/document-editor/view';
import PdfWorker from '@project-documentation/document-editor/worker?worker&inline';
import { listVersionOperations, routes, type MemoVersion } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useQuery } from '@tanstack/react-query';
import { ChevronDownIcon, ChevronUpIcon, FileWarningIcon, ScanIcon, ZoomInIcon, ZoomOutIcon } from 'lucide-react';
import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import { z } from 'zod';
import { buildFileUrl } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { accountText, commonText, editorText } from '../../i18n/texts';
import { IconButton } from '../../ui/buttons';
import { SchemaForm } from '../../ui/SchemaForm';
import { EmptyState, LoadingState, QueryView } from '../../ui/states';

const ZOOM_STEP = 1.5;
/** Other photo formats are shown through the server's JPEG preview. */
const BROWSER_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

let wasm: ArrayBuffer | undefined;
let engine: PdfEngine | undefined;

/** The worker is inlined because only a worker from a blob inherits the page's content security policy. */
function getEngine(): PdfEngine {
  if (!wasm) throw new Error('getEngine requires a PDF from fetchSourceFile');
  return (engine ??= createPdfEngine(new PdfWorker(), wasm));
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url).catch(() => null);
  if (!response?.ok) throw new NetworkError(`GET ${url} failed with status ${response?.status}`);
  return response.blob();
}

async function loadWasm(): Promise<void> {
  wasm ??= await (await fetchBlob(wasmUrl)).arrayBuffer();
}

async function fetchSourceFile({ id, mimeType }: MemoVersion): Promise<Blob> {
  const route = BROWSER_MIME_TYPES.includes(mimeType) ? routes.getVersionFile : routes.getVersionPreview;
  const [file] = await Promise.all([
    fetchBlob(buildFileUrl(route, id)),
    mimeType === 'application/pdf' ? loadWasm() : Promise.resolve(),
  ]);
  return file;
}

function PasswordPrompt({
  wasWrong,
  onSubmit,
}: {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}): ReactNode {
  return (
    <Box m="auto" w={400}>
      <SchemaForm
        schema={z.object({ password: z.string().min(1) })}
        initialValues={{ password: '' }}
        submitLabel={commonText.open}
        onSubmit={({ password }) => Promise.resolve(onSubmit(password))}
      >
        {(form) => (
          <PasswordInput
            autoFocus
            autoComplete="off"
            label={accountText.password}
            description={editorText.passwordPrompt}
            {...form.getInputProps('password')}
            error={wasWrong && editorText.wrongPassword}
          />
        )}
      </SchemaForm>
    </Box>
  );
}

interface DocumentCanvasProps {
  editorRef: RefObject<EditorHandle | null>;
  /** The memo's versions up to the one to show, oldest first. */
  versions: MemoVersion[];
  draft?: EditorDraft;
  state: Pick<EditorState, 'tool' | 'pins'> & Partial<Pick<EditorState, 'color' | 'selectedPinId'>>;
  onEvent: (event: EditorEvent) => void;
}

/** The editor with its file download, password prompt, and zoom and page controls. */
export function DocumentCanvas({
  editorRef,
  versions,
  draft = EMPTY_DRAFT,
  state,
  onEvent,
}: DocumentCanvasProps): ReactNode {
  const { company } = useCompany();
  const colorScheme = useComputedColorScheme();
  const [credentials, setCredentials] = useState<{ password?: string }>({});
  const [failure, setFailure] = useState<OpenFailure | null>(null);
  const [pageCount, setPageCount] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  // A digital form has no upload, so the PDF that the server rendered is shown.
  const sourceVersion = (versions.findLast(({ operations }) => operations.length === 0) ??
    versions.at(-1)) as MemoVersion;
  const fileQuery = useQuery({
    queryKey: [routes.getVersionFile.url, sourceVersion.id],
    queryFn: () => fetchSourceFile(sourceVersion),
    staleTime: Infinity,
    gcTime: 0,
  });
  const source = useMemo(
    () => fileQuery.data && { file: fileQuery.data, ...credentials },
    [fileQuery.data, credentials],
  );
  const editorState: EditorState = {
    operations: [...listVersionOperations(versions), ...draft.operations],
    movableOperationIds: listMovableOperationIds(draft),
    color: MARK_COLORS.red,
    selectedPinId: null,
    language,
    timeZone: company.timeZone,
    colorScheme,
    ...state,
  };
  const runCommand = (command: EditorCommand): void => editorRef.current?.runCommand(command);

  function handleEvent(event: EditorEvent): void {
    if (event.type === 'opened') setPageCount(event.pageCount);
    if (event.type === 'open-failed') setFailure(event.reason);
    if (event.type === 'page-changed') setPageIndex(event.pageIndex);
    onEvent(event);
  }

  function submitPassword(password: string): void {
    setCredentials({ password });
    setFailure(null);
  }

  if (failure === 'damaged')
    return <EmptyState icon={FileWarningIcon} title={commonText.loadingFailed} message={editorText.openFailed} />;
  if (failure === 'password')
    return <PasswordPrompt wasWrong={Boolean(credentials.password)} onSubmit={submitPassword} />;
  if (!source) return <QueryView query={fileQuery}>{() => null}</QueryView>;
  return (
    <Box flex={1} mih={0} miw={0} pos="relative">
      <DocumentEditor ref={editorRef} getEngine={getEngine} source={source} state={editorState} onEvent={handleEvent} />
      {pageCount === 0 ? (
        <Flex pos="absolute" inset={0}>
          <LoadingState />
        </Flex>
      ) : (
        <Paper withBorder pos="absolute" right={16} bottom={16} p={4}>
          <Group gap={4}>
            {pageCount > 1 && (
              <>
                <IconButton
                  icon={ChevronUpIcon}
                  label={editorText.previousPage}
                  disabled={pageIndex === 0}
                  onClick={() => runCommand({ type: 'go-to-page', pageIndex: pageIndex - 1 })}
                />
                <NativeSelect
                  size="xs"
                  aria-label={editorText.page}
                  value={pageIndex}
                  onChange={(event) => runCommand({ type: 'go-to-page', pageIndex: Number(event.target.value) })}
                >
                  {Array.from({ length: pageCount }, (_page, index) => (
                    <option key={index} value={index}>
                      {formatMessage(editorText.pagePosition, { pageNumber: index + 1, pageCount })}
                    </option>
                  ))}
                </NativeSelect>
                <IconButton
                  icon={ChevronDownIcon}
                  label={editorText.nextPage}
                  disabled={pageIndex === pageCount - 1}
                  onClick={() => runCommand({ type: 'go-to-page', pageIndex: pageIndex + 1 })}
                />
              </>
            )}
            <IconButton
              icon={ZoomOutIcon}
              label={editorText.zoomOut}
              onClick={() => runCommand({ type: 'zoom', factor: 1 / ZOOM_STEP })}
            />
            <IconButton
              icon={ZoomInIcon}
              label={editorText.zoomIn}
              onClick={() => runCommand({ type: 'zoom', factor: ZOOM_STEP })}
            />
            <IconButton icon={ScanIcon} label={editorText.fitPage} onClick={() => runCommand({ type: 'fit-page' })} />
          </Group>
        </Paper>
      )}
    </Box>
  );
}
