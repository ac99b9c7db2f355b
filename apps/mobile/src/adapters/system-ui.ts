import type { Subscribe } from './device';
import type { SourceFile } from './files';

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export interface Haptics {
  play: (feedback: 'capture' | 'selection' | 'success' | 'error') => void;
}

export interface Linking {
  getInitialUrl: () => Promise<string | null>;
  subscribe: Subscribe<string>;
  openSystemSettings: () => Promise<void>;
}

export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  /** Offers a copy of the file, under its fileName, to other apps. */
  shareFile: (file: SourceFile) => Promise<void>;
}
