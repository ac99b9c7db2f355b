import { ANNOTATION_DEFAULTS, type EditOperation, type Language, type PagePoint } from '@project-documentation/domain';

/** `pan` only looks. `fill` shows a PDF's form fields. `point` reports taps, for placing a pin. */
export type EditorTool = 'pan' | 'ink' | 'arrow' | 'rectangle' | 'ellipse' | 'text' | 'eraser' | 'fill' | 'point';

export const MARK_COLORS = {
  red: ANNOTATION_DEFAULTS.color,
  blue: '#1559CF',
  green: '#12894A',
  yellow: '#F5B800',
  black: '#14181F',
} as const;

export interface DocumentPoint extends PagePoint {
  pageIndex: number;
}

export interface EditorPin extends DocumentPoint {
  id: string;
  color: string;
  /** Up to four characters inside the marker. */
  label: string;
  /** For screen readers and the tooltip. */
  title: string;
}

/** Everything that the editor displays. The host owns it, so the editor can be restarted without any loss. */
export interface EditorState {
  /** Saved, pending and draft operations, oldest first. The editor draws those that remain in effect. */
  operations: EditOperation[];
  /** The signatures that can still be moved and resized. */
  movableOperationIds: string[];
  tool: EditorTool;
  color: string;
  pins: EditorPin[];
  selectedPinId: string | null;
  language: Language;
  /** The company's time zone, for the time under a signature. */
  timeZone: string;
  colorScheme: 'light' | 'dark';
}

export type EditorCommand =
  | { type: 'go-to-page'; pageIndex: number }
  | { type: 'zoom'; factor: number }
  | { type: 'fit-page' }
  | { type: 'focus-point'; point: DocumentPoint }
  | { type: 'focus-field'; direction: 'next' | 'previous' }
  /** Answered by an `operation` event that puts the stamp in the middle of the view. */
  | { type: 'place-signature'; signerName: string; pngBase64: string; signedAt: string };

export type OpenFailure = 'password' | 'damaged';

export type EditorEvent =
  /** Commands take effect from here on. */
  | { type: 'opened'; pageCount: number; fieldCount: number }
  | { type: 'open-failed'; reason: OpenFailure }
  /** The visible part of a PDF is drawn at full resolution. */
  | { type: 'rendered' }
  | { type: 'page-changed'; pageIndex: number }
  /** Sent on every stroke and keystroke. Pass it to addDraftOperation. */
  | { type: 'operation'; operation: EditOperation }
  | { type: 'pin-pressed'; pinId: string }
  | { type: 'point-picked' | 'long-pressed'; point: DocumentPoint };

/** What a host posts to editor.html, as JSON text. */
export type HostMessage =
  /** Each chunk is Base64 on its own. Index 0 starts a new file. */
  | { type: 'file-chunk'; index: number; base64: string }
  /** Opens the chunks as a PDF or an image. After `open-failed`, repeat it with a password. */
  | { type: 'open'; mimeType: string; password?: string }
  /** The first one holds the whole state, and later ones at least the changed properties. */
  | { type: 'state'; state: Partial<EditorState> }
  | EditorCommand;

/** What editor.html posts to its host, as JSON text. After each `ready`, send the state, the chunks and `open`. */
export type EditorMessage = { type: 'ready' } | EditorEvent;

export const FILE_CHUNK_BYTES = 768 * 1024;
