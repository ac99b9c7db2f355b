/** A file that is not yet in the app's data directory: a capture, or a picked or shared file. */
export interface SourceFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type CaptureKind = 'photo' | 'video' | 'audio';

/** Returns the file that the camera or the recorder began after startTime and never delivered. */
export type FindUnsavedCapture = (kind: CaptureKind, startTime: number) => Promise<SourceFile | null>;

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
}

/** Every `path` is relative to the app's data directory, whose location changes when iOS updates the app. */
export interface FileSystem {
  getUri: (path: string) => string;
  /** Null when the file does not exist. */
  getSizeBytes: (uri: string) => Promise<number | null>;
  getFreeBytes: () => Promise<number>;
  /** Moves a temporary file of this app, and copies any other file. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  /** Returns the HTTP status. The file at `path` is complete only after status 200. */
  downloadFile: (request: DownloadRequest) => Promise<number>;
  computeSha256: (path: string) => Promise<string>;
  readBase64: (path: string, offsetBytes: number, lengthBytes: number) => Promise<string>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** Returns the paths of a directory's files. A missing directory has none. */
  listFiles: (directoryPath: string) => Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing one is no error. */
  deletePath: (path: string) => Promise<void>;
}

/** Each function returns the URI of a verified temporary file, or throws. */
export interface Compressor {
  /** MP4 of at most 1080p. */
  compressVideo: (uri: string) => Promise<string>;
  /** JPEG with the original's EXIF data. */
  compressPhoto: (uri: string) => Promise<string>;
}

/** A cancelled picker returns no file. */
export interface FilePicker {
  pickMedia: (selection: 'single' | 'multiple') => Promise<SourceFile[]>;
  /** Returns, once, the result of a pickMedia call during which Android destroyed the app's screens. */
  takeUndeliveredMedia: () => Promise<SourceFile[]>;
  pickDocuments: (selection: 'single' | 'multiple') => Promise<SourceFile[]>;
  /** One PNG or JPEG image. */
  pickImageBase64: () => Promise<string | null>;
}

export interface SharedContent {
  files: SourceFile[];
  texts: string[];
}

/** What another app shared with this one. It stays available until it is cleared. */
export interface IncomingShare {
  getContent: () => Promise<SharedContent | null>;
  clear: () => void;
}
